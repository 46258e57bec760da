import { buildEvent } from '../fixtures/builders';
import { buildCalendarWeek } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, waitUntilVisible, type Scenario } from './steps';

const calendarItems = buildCalendarWeek(parseTime('00:00'));
const importSteps = [pressControls('Import from calendar')];

function openProSettings(...controlNames: string[]): Scenario {
  return {
    events: [buildEvent()],
    calendarItems,
    steps: [pressControls('Settings', ...controlNames)],
  };
}

export const settingsScenarios: Record<string, Scenario> = {
  settings: openProSettings(),
  'settings-free': { steps: [pressControls('Settings')] },
  'settings-test-reminder': openProSettings('Send a test reminder'),
  'settings-calendar-choice': openProSettings('Personal'),
  'settings-access-denied': {
    isPro: true,
    configureServices({ calendarReader, notifier }) {
      calendarReader.grantsPermission = false;
      notifier.permissionStatus = 'denied';
      notifier.hasExactAlarms = false;
    },
    steps: [pressControls('Settings', 'Calendar sync')],
  },
  'settings-delete-all': openProSettings('Delete all data'),
  privacy: openProSettings('Privacy and credits'),
  terms: openProSettings('Terms'),
  calendar: { calendarItems, steps: importSteps },
  'calendar-imported': {
    calendarItems,
    steps: [
      ...importSteps,
      pressControls('Dentist', 'Add Teeth', 'Save', '20 min'),
      waitUntilVisible('Start now'),
      pressControls('Back'),
    ],
  },
  'calendar-empty': { calendarItems: [], steps: importSteps },
  'calendar-loading': {
    calendarItems,
    configureServices: ({ calendarReader }) =>
      calendarReader.gate.setMode('hang'),
    steps: importSteps,
  },
  'calendar-read-failed': {
    calendarItems,
    configureServices: ({ calendarReader }) =>
      calendarReader.gate.setMode('fail'),
    steps: importSteps,
  },
  'calendar-removed': {
    calendarItems,
    settings: { calendarId: 'deleted' },
    steps: importSteps,
  },
};
