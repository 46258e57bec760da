import {
  buildDraft,
  buildRoutine,
  buildTasks,
} from '../../../../dev/fixtures/builders';
import {
  createRoutine,
  createRoutineCopyDraft,
  hasEditedTasks,
  validateRoutineDraft,
} from '../routineDraft';

describe('validateRoutineDraft', () => {
  it.each([
    ['a blank name', { name: ' ' }, { name: 'Give this routine a name' }],
    [
      'a name of 41 characters',
      { name: 'a'.repeat(41) },
      { name: 'Use 40 characters or fewer (this is 41)' },
    ],
    [
      'an empty task list',
      { tasks: [] },
      { tasks: { listMessage: 'Add at least one task' } },
    ],
    [
      'a task of 241 minutes',
      { tasks: buildTasks({ Shower: 241 }) },
      {
        tasks: {
          messagesByTaskId: { 'task-0': 'Enter between 1 minute and 4 hours' },
        },
      },
    ],
  ])('reports %s', (_title, overrides, expected) => {
    expect(
      validateRoutineDraft({ ...buildRoutine(), ...overrides }),
    ).toMatchObject(expected);
  });
});

describe('createRoutine', () => {
  it('trims the names', () => {
    const draft = {
      id: 'swim',
      name: ' Swim ',
      tasks: buildTasks({ 'Change ': 7 }),
    };

    expect(createRoutine(draft, 0)).toMatchObject({
      name: 'Swim',
      tasks: [{ name: 'Change' }],
    });
  });

  it('omits a trailing blank task', () => {
    const draft = {
      id: 'swim',
      name: 'Swim',
      tasks: buildTasks({ Change: 7, '': 5 }),
    };

    expect(createRoutine(draft, 0).tasks).toMatchObject([
      { name: 'Change', durationMin: 7 },
    ]);
  });
});

describe('createRoutineCopyDraft', () => {
  it('adds "copy" to the name', () => {
    expect(createRoutineCopyDraft(buildRoutine()).name).toBe(
      'Weekday morning copy',
    );
  });

  it('keeps the name within 40 code points', () => {
    const routine = buildRoutine({ name: '🚿'.repeat(40) });

    expect(createRoutineCopyDraft(routine).name).toBe(
      `${'🚿'.repeat(35)} copy`,
    );
  });
});

describe('hasEditedTasks', () => {
  it.each([
    ['no tasks', { tasks: [] }, false],
    ['only a blank task', { tasks: buildTasks({ '': 5 }) }, false],
    ['the tasks of the source routine', { routineId: 'morning' }, false],
    ['tasks with no source routine', {}, true],
    [
      'a changed duration',
      {
        routineId: 'morning',
        tasks: buildTasks({ Shower: 20, 'Get dressed': 10, 'Pack bag': 5 }),
      },
      true,
    ],
  ])('evaluates a draft with %s', (_title, overrides, expected) => {
    expect(hasEditedTasks(buildDraft(overrides), [buildRoutine()])).toBe(
      expected,
    );
  });
});
