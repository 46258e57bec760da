import {
  buildEvent,
  buildShowerHistory,
  buildTasks,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { applyCatchUp } from '../../guidedPrep/catchUp';
import {
  extendRunningTask,
  finishRunningTask,
  startEvent,
} from '../../guidedPrep/transitions';
import {
  computeLearnedDurations,
  getSuggestedDurationMin,
} from '../learnedDurations';

function getLearnedShowerMin(events) {
  return computeLearnedDurations(events).get('shower');
}

describe('computeLearnedDurations', () => {
  it.each([
    ['takes the median of three runs', [18, 19, 20], 19],
    ['learns nothing from two runs', [18, 19], undefined],
    ['averages the middle two of four runs', [9, 16, 20, 30], 18],
    ['uses only the latest five runs', [20, 20, 20, 10, 10, 10, 10], 20],
    ['rounds to the nearest minute', [18, 18.5, 20], 19],
    ['is not distorted by one forgotten Done', [70, 18, 19], 19],
    ['uses a run of 20 seconds, as 1 minute', [20 / 60, 20 / 60, 20 / 60], 1],
    ['ignores a run of 19 seconds', [19 / 60, 18, 19], undefined],
    ['uses a run that overran by 60 minutes', [75, 18, 19], 19],
    ['ignores a run that overran by 61 minutes', [76, 18, 19], undefined],
    [
      'does not count unusable runs among the five',
      [90, 90, 90, 18, 19, 20],
      19,
    ],
  ])('%s', (_title, showerDurationsMin, expectedMin) => {
    expect(getLearnedShowerMin(buildShowerHistory(showerDurationsMin))).toBe(
      expectedMin,
    );
  });

  it('ignores a skipped run', () => {
    const event = finishRunningTask(
      runEvent(buildEvent()),
      'skipped',
      parseTime('08:20'),
    );

    expect(
      getLearnedShowerMin([event, ...buildShowerHistory([18, 19])]),
    ).toBeUndefined();
  });

  it('ignores a run that Catch up shortened', () => {
    const now = parseTime('08:16');
    const shortenedEvent = applyCatchUp(startEvent(buildEvent(), now), [], now);
    const event = finishRunningTask(shortenedEvent, 'done', parseTime('08:28'));

    expect(
      getLearnedShowerMin([event, ...buildShowerHistory([18, 19])]),
    ).toBeUndefined();
  });

  it('ignores a run that overran by over 60 minutes before it was extended', () => {
    const extendedEvent = extendRunningTask(
      runEvent(buildEvent()),
      parseTime('09:30'),
    );
    const event = finishRunningTask(extendedEvent, 'done', parseTime('09:31'));

    expect(
      getLearnedShowerMin([event, ...buildShowerHistory([18, 19])]),
    ).toBeUndefined();
  });

  it('groups names that differ in case or spacing', () => {
    const events = ['Shower', 'SHOWER', 'sho wer'].map(name =>
      runEvent(buildEvent({ tasks: buildTasks({ [name]: 15 }) }), [19]),
    );

    expect(getLearnedShowerMin(events)).toBe(19);
  });

  it('learns no more than the maximum task duration', () => {
    const event = runEvent(
      buildEvent({ tasks: buildTasks({ Shower: 230 }) }),
      [260],
    );

    expect(getLearnedShowerMin([event, event, event])).toBe(240);
  });
});

describe('getSuggestedDurationMin', () => {
  it.each([
    [15, 19],
    [17, 19],
    [18, null],
    [20, null],
    [21, 19],
  ])(
    'for a plan of %d and runs of 18, 19 and 20 returns %s',
    (durationMin, expected) => {
      const learnedDurations = computeLearnedDurations(
        buildShowerHistory([18, 19, 20]),
      );

      expect(
        getSuggestedDurationMin(
          { name: 'Shower', durationMin },
          learnedDurations,
        ),
      ).toBe(expected);
    },
  );
});
