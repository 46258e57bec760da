import { buildEvent } from '../fixtures/builders';
import { buildCalendarWeek } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, type Scenario } from './steps';

function openProSettings(...controlNames: string[]): Scenario {
  return {
    events: [buildEvent()],
    calendarItems: buildCalendarWeek(parseTime('00:00')),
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
};
