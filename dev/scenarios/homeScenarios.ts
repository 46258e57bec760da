import { stopEvent } from '../../src/core/guidedPrep/transitions';
import { buildCalendarItem, buildEvent, runEvent } from '../fixtures/builders';
import {
  GYM_EVENT,
  LARGEST_EVENT,
  PAST_EVENTS,
  WORK_SERIES,
} from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, type Scenario } from './steps';

const events = [WORK_SERIES, GYM_EVENT, ...PAST_EVENTS];

const importedEvent = buildEvent({
  title: 'Dentist',
  arrivalAt: parseTime('14:20'),
  calendarId: 'personal',
  calendarEventId: 'dentist',
  calendarStartAt: parseTime('14:30'),
});

export const homeScenarios: Record<string, Scenario> = {
  home: { events },
  'home-empty': {},
  'home-past-only': { events: PAST_EVENTS },
  'home-active': {
    now: parseTime('08:17'),
    events: [runEvent(WORK_SERIES, [15]), GYM_EVENT],
    steps: [pressControls('Timeline', 'Back')],
  },
  'home-due': {
    now: parseTime('08:07'),
    events: [stopEvent(runEvent(buildEvent()), parseTime('08:05'))],
  },
  'home-late': {
    now: parseTime('08:42'),
    events: [runEvent(buildEvent(), [18])],
    steps: [pressControls('Timeline', 'Back')],
  },
  'home-ready-to-leave': {
    now: parseTime('08:34'),
    events: [runEvent(buildEvent(), [20, 9, 5]), GYM_EVENT],
  },
  'home-after-midnight': {
    events: [
      buildEvent({
        title: 'Night train',
        arrivalAt: parseTime('00:30', '2027-01-13'),
      }),
    ],
  },
  'home-largest': { events: [LARGEST_EVENT] },
  'home-notifications-denied': {
    events,
    configureServices({ notifier }) {
      notifier.permissionStatus = 'denied';
    },
  },
  'home-notifications-not-set-up': {
    events,
    configureServices({ notifier }) {
      notifier.permissionStatus = 'undetermined';
    },
  },
  'home-inexact-alarms': {
    events,
    configureServices({ notifier }) {
      notifier.hasExactAlarms = false;
    },
  },
  'home-calendar-moved': {
    events: [importedEvent],
    calendarItems: [buildCalendarItem({ startAt: parseTime('16:00') })],
  },
  'home-calendar-removed': { events: [importedEvent], calendarItems: [] },
  'home-unreadable-record': {
    events,
    configureServices: ({ storage }) =>
      storage.items.set('event:damaged', '{"id":'),
  },
};
