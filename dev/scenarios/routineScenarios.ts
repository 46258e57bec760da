import { buildRoutine } from '../fixtures/builders';
import { LARGEST_EVENT, ROUTINES } from '../fixtures/samples';
import { pressControls, type Scenario } from './steps';

function openRoutines(...controlNames: string[]): Scenario {
  return {
    routines: ROUTINES,
    steps: [pressControls('Routines', ...controlNames)],
  };
}

export const routineScenarios: Record<string, Scenario> = {
  routines: openRoutines(),
  'routines-empty': { steps: [pressControls('Routines')] },
  'routines-largest': {
    ...openRoutines(),
    routines: [
      buildRoutine({
        name: 'Getting the whole family ready on Sunday',
        tasks: LARGEST_EVENT.tasks,
      }),
    ],
  },
  'routines-menu': openRoutines('Options for Swim club'),
  'routines-rename': openRoutines('Options for Swim club', 'Rename'),
  'routines-delete': openRoutines('Options for Swim club', 'Delete'),
  'routines-premium-locked': openRoutines('Job interview'),
  'routines-premium-unlocked': { ...openRoutines('Early flight'), isPro: true },
  'routine-editor': openRoutines('Options for Weekday morning', 'Edit tasks'),
  'routine-editor-errors': openRoutines('New routine', 'Save'),
};
