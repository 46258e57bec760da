import { buildEvent, buildShowerHistory, runEvent } from '../fixtures/builders';
import { LARGEST_EVENT, ROUTINES } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import {
  pressControls,
  typeText,
  type Scenario,
  type ScenarioStep,
} from './steps';

function editBaseEvent(...steps: ScenarioStep[]): Scenario {
  return {
    events: [buildEvent()],
    routines: ROUTINES,
    steps: [pressControls('Next start', 'Edit'), ...steps],
  };
}

export const editorScenarios: Record<string, Scenario> = {
  editor: editBaseEvent(),
  'editor-new': { steps: [pressControls('New event')] },
  'editor-errors': { steps: [pressControls('New event', 'Add task', 'Save')] },
  'editor-late-and-overlapping': {
    ...editBaseEvent(
      pressControls('Arrival time'),
      typeText('Time', '08:00'),
      pressControls('Set'),
    ),
    events: [
      buildEvent({ arrivalAt: parseTime('08:30') }),
      buildEvent({
        id: 'school',
        title: 'School run',
        arrivalAt: parseTime('08:50'),
      }),
    ],
  },
  'editor-learned-duration': {
    ...editBaseEvent(),
    events: [buildEvent(), ...buildShowerHistory([18, 19, 20])],
  },
  'editor-active-event': {
    now: parseTime('08:17'),
    events: [runEvent(buildEvent(), [15])],
    steps: [pressControls('Timeline', 'Edit')],
  },
  'editor-largest': { ...editBaseEvent(), events: [LARGEST_EVENT] },
  'editor-date-sheet': editBaseEvent(pressControls('Date,')),
  'editor-time-sheet': editBaseEvent(pressControls('Arrival time')),
  'editor-repeat-sheet': editBaseEvent(
    pressControls('Repeat', 'Monday', 'Wednesday'),
  ),
  'editor-minutes-sheet': editBaseEvent(pressControls('Shower duration')),
  'editor-minutes-error': editBaseEvent(
    pressControls('Shower duration'),
    typeText('Minutes', '5h'),
    pressControls('Set'),
  ),
  'editor-commute-prompt': {
    steps: [pressControls('Use a template', 'Work', 'Save')],
  },
  'editor-routine-picker': editBaseEvent(pressControls('Use a routine')),
  'editor-replace-tasks': editBaseEvent(
    pressControls('Use a routine', 'Swim club'),
  ),
  'editor-save-as-routine': editBaseEvent(pressControls('Save as routine')),
  'editor-discard': editBaseEvent(
    typeText('Title', 'Office'),
    pressControls('Back'),
  ),
  'editor-save-failed': editBaseEvent(
    ({ storage }) => storage.writeGate.setMode('fail'),
    pressControls('Save'),
  ),
};
