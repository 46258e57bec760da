import { buildCalendarWeek } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, waitUntilVisible, type Scenario } from './steps';

const calendarItems = buildCalendarWeek(parseTime('00:00'));
const importSteps = [pressControls('Import from calendar')];

export const calendarScenarios: Record<string, Scenario> = {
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
