import { buildEvent, runEvent } from '../fixtures/builders';
import {
  GYM_EVENT,
  LARGEST_EVENT,
  PAST_EVENTS,
  WORK_SERIES,
} from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, type Scenario } from './steps';

export const timelineScenarios: Record<string, Scenario> = {
  timeline: {
    events: [buildEvent({ travelMode: 'transit' })],
    steps: [pressControls('Next start')],
  },
  'timeline-repeating': {
    events: [WORK_SERIES],
    steps: [pressControls('Next start')],
  },
  'timeline-active': {
    now: parseTime('08:20'),
    events: [runEvent(buildEvent(), [18])],
    steps: [pressControls('Timeline')],
  },
  'timeline-late': {
    now: parseTime('08:42'),
    events: [runEvent(buildEvent(), [18])],
    steps: [pressControls('Timeline')],
  },
  'timeline-switch-event': {
    now: parseTime('08:05'),
    events: [runEvent(buildEvent()), GYM_EVENT],
    steps: [pressControls('Timeline', 'Back', 'Gym', 'Start now')],
  },
  'timeline-after-midnight': {
    events: [
      buildEvent({
        title: 'Night train',
        arrivalAt: parseTime('00:30', '2027-01-12'),
      }),
    ],
    steps: [pressControls('Next start')],
  },
  'timeline-largest': {
    events: [LARGEST_EVENT],
    steps: [pressControls('Next start')],
  },
  'timeline-done': {
    events: PAST_EVENTS,
    steps: [pressControls('Sunday lunch')],
  },
  'timeline-missed': { events: PAST_EVENTS, steps: [pressControls('Dentist')] },
  'timeline-delete': {
    events: [WORK_SERIES],
    steps: [pressControls('Next start', 'Delete')],
  },
  'timeline-skip-next': {
    events: [WORK_SERIES],
    steps: [pressControls('Next start', 'Skip next')],
  },
  'timeline-start-early': {
    events: [GYM_EVENT],
    steps: [pressControls('Next start', 'Start now')],
  },
};
