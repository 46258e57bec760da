import {
  buildDraft,
  buildEvent,
  buildTasks,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import { validateEventDraft } from '../validateEventDraft';

function buildNewTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({
    id: `new-${index}`,
    name: `Task ${index}`,
    durationMin: 1,
  }));
}

describe('a new draft at 07:00', () => {
  function validateDraft(overrides) {
    return validateEventDraft(
      buildDraft(overrides),
      undefined,
      parseTime('07:00'),
      BASE_TIME_ZONE,
    );
  }

  it.each([
    ['a title of 60 emoji between spaces', { title: ` ${'🎂'.repeat(60)} ` }],
    ['a title of 60 decomposed letters', { title: 'e\u0301'.repeat(60) }],
    ['a title of one ideograph', { title: '朝' }],
    ['an arrival whose start has passed', { arrivalAt: parseTime('07:01') }],
    ['30 tasks', { tasks: buildNewTasks(30) }],
    [
      'a task name of 40 characters',
      { tasks: buildTasks({ ['a'.repeat(40)]: 5 }) },
    ],
    ['a trailing blank task', { tasks: buildTasks({ Shower: 15, '': 5 }) }],
    ['no commute yet', { commuteMin: null }],
  ])('is valid with %s', (_title, overrides) => {
    expect(validateDraft(overrides)).toEqual({});
  });

  it.each([
    [
      'a blank title',
      { title: ' \u200b ' },
      { title: 'Give this event a title' },
    ],
    [
      'a title of 61 emoji',
      { title: '🎂'.repeat(61) },
      { title: 'Use 60 characters or fewer (this is 61)' },
    ],
    [
      'an arrival at 07:00',
      { arrivalAt: parseTime('07:00') },
      { arrival: 'That time has passed. Pick a later one.' },
    ],
    [
      'a commute of 601',
      { commuteMin: 601 },
      { commute: 'Enter between 0 minutes and 10 hours' },
    ],
    [
      'a buffer of 121',
      { bufferMin: 121 },
      { buffer: 'Enter between 0 minutes and 2 hours' },
    ],
  ])('reports %s at its field', (_title, overrides, expected) => {
    expect(validateDraft(overrides)).toEqual(expected);
  });

  it.each([
    [0, 'Add at least one task'],
    [31, 'Use 30 tasks or fewer'],
  ])('reports %d tasks at the list', (taskCount, expected) => {
    expect(
      validateDraft({ tasks: buildNewTasks(taskCount) }).tasks.listMessage,
    ).toBe(expected);
  });

  it.each([
    ['a blank name', { ' ': 5 }, 'Name this task'],
    [
      'a name of 41 characters',
      { ['a'.repeat(41)]: 5 },
      'Use 40 characters or fewer (this is 41)',
    ],
    ['0 minutes', { Shower: 0 }, 'Enter between 1 minute and 4 hours'],
    ['1.5 minutes', { Shower: 1.5 }, 'Enter between 1 minute and 4 hours'],
    ['241 minutes', { Shower: 241 }, 'Enter between 1 minute and 4 hours'],
  ])('reports %s at the task', (_title, durationsMinByName, expected) => {
    const errors = validateDraft({ tasks: buildTasks(durationsMinByName) });

    expect(errors.tasks.messagesByTaskId).toEqual({ 'task-0': expected });
  });
});

describe('the draft of an active event at 09:10, with Shower done', () => {
  function validateDraft(overrides) {
    return validateEventDraft(
      buildDraft({ isActive: true, ...overrides }),
      runEvent(buildEvent(), [15]),
      parseTime('09:10'),
      BASE_TIME_ZONE,
    );
  }

  it('may keep an arrival that has passed', () => {
    expect(validateDraft({ title: 'Office' })).toEqual({});
  });

  it('may not move to another arrival that has passed', () => {
    expect(validateDraft({ minuteOfDay: 545 })).toEqual({
      arrival: 'That time has passed. Pick a later one.',
    });
  });

  it('needs an unfinished task', () => {
    expect(
      validateDraft({ tasks: buildTasks({ Shower: 15 }) }).tasks.listMessage,
    ).toBe('Add at least one task');
  });

  it('counts a finished task that the draft lacks toward the limit of 30', () => {
    expect(validateDraft({ tasks: buildNewTasks(30) }).tasks?.listMessage).toBe(
      'Use 30 tasks or fewer',
    );
  });
});
