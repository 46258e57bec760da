import { buildTasks } from '../../../../dev/fixtures/builders';
import {
  getInitialDurationMin,
  indexTasksByName,
  listSuggestedTaskNames,
} from '../taskHistory';

const HISTORY = {
  knownTasks: indexTasksByName(
    buildTasks({ Shower: 15, Coffee: 8, coffee: 3, Teeth: 3 }),
  ),
  learnedDurations: new Map([['shower', 19]]),
};

describe('getInitialDurationMin', () => {
  it.each([
    ['the learned duration', 'Shower', 19],
    ['the latest planned duration', 'COFFEE', 8],
    ['the default duration', 'Feed the cat', 5],
  ])('returns %s for %s', (_title, name, expectedMin) => {
    expect(getInitialDurationMin(name, HISTORY)).toBe(expectedMin);
  });
});

describe('listSuggestedTaskNames', () => {
  it('lists each known name that the task list lacks', () => {
    expect(listSuggestedTaskNames(buildTasks({ shower: 10 }), HISTORY)).toEqual(
      ['Coffee', 'Teeth'],
    );
  });
});
