import { buildEvent, buildShowerHistory, runEvent } from '../fixtures/builders';
import { LARGEST_EVENT, WORK_SERIES } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import {
  pressControls,
  waitMs,
  type Scenario,
  type ScenarioStep,
} from './steps';

/** The base event, whose second task started at 08:15. */
function runSecondTask(timeText: string, ...steps: ScenarioStep[]): Scenario {
  return {
    now: parseTime(timeText),
    events: [runEvent(buildEvent(), [15])],
    steps,
  };
}

export const guidedPrepScenarios: Record<string, Scenario> = {
  'guided-prep': runSecondTask('08:17:36'),
  'guided-prep-amber': runSecondTask('08:21:12'),
  'guided-prep-red': runSecondTask('08:23:40'),
  'guided-prep-overrun': runSecondTask('08:36:10'),
  'guided-prep-leave-now': runSecondTask('08:42:00'),
  'guided-prep-undo': runSecondTask('08:24:00', pressControls('Done')),
  'guided-prep-stop': runSecondTask('08:17:36', pressControls('Stop')),
  'guided-prep-write-failed': runSecondTask(
    '08:17:36',
    ({ storage }) => storage.writeGate.setMode('fail'),
    pressControls('+2 min'),
  ),
  'guided-prep-largest': {
    now: parseTime('10:45'),
    events: [runEvent(LARGEST_EVENT)],
  },
  'catch-up': {
    now: parseTime('08:16'),
    events: [buildEvent()],
    steps: [pressControls('Catch up')],
  },
  'catch-up-impossible': {
    now: parseTime('08:45'),
    events: [buildEvent()],
    steps: [pressControls('Catch up', 'Skip Pack bag')],
  },
  'time-to-leave': {
    now: parseTime('08:34'),
    events: [runEvent(WORK_SERIES, [20, 9]), ...buildShowerHistory([18, 19])],
    steps: [
      pressControls('Done'),
      waitMs(50),
      ({ clock }) => clock.setCurrentTime(parseTime('08:34:10')),
    ],
  },
  'time-to-leave-late': {
    now: parseTime('08:47'),
    events: [runEvent(buildEvent(), [25, 15])],
    steps: [pressControls('Skip')],
  },
};
