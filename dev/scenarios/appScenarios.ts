import { GYM_EVENT, PAST_EVENTS, WORK_SERIES } from '../fixtures/samples';
import { parseTime } from '../fixtures/time';
import { pressControls, waitMs, type Scenario } from './steps';

export const appScenarios: Record<string, Scenario> = {
  'app-loading': {
    configureServices: ({ storage }) => storage.readGate.setMode('hang'),
  },
  'app-load-failed': {
    configureServices: ({ storage }) => storage.readGate.setMode('fail'),
  },
  'app-render-error': {
    configureServices({ device }) {
      device.getRegionCode = () => {
        throw new Error(
          'getRegionCode() throws in scenario="app-render-error"',
        );
      };
    },
    steps: [pressControls('New event')],
  },
  'app-time-to-start': {
    events: [WORK_SERIES, GYM_EVENT, ...PAST_EVENTS],
    steps: [
      pressControls('Templates'),
      waitMs(50),
      ({ clock }) => clock.setCurrentTime(parseTime('08:00')),
    ],
  },
};
