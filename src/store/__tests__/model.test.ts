import {
  assertDataInvariants,
  assertProjectionInvariants,
} from '../../../dev/testing/storeModel/invariants';
import { runSimulations } from '../../../dev/testing/storeModel/runSimulations';

// Each test runs STEP_COUNT steps.
const STEP_COUNT = Number(process.env.STRESS_STEP_COUNT ?? 2500);
const TIMEOUT_MS = STEP_COUNT * 50;

describe('after random actions, clock jumps, kills and service failures', () => {
  it(
    'keeps every acknowledged save and series, one active event at most, and the cap',
    async () => {
      const coverage = await runSimulations(STEP_COUNT, assertDataInvariants);

      expect(coverage).toEqual(
        expect.arrayContaining([
          'Pro lapse above the cap',
          'active event: saved',
          'kill between the two writes of a series',
          'load failed',
          'missed event: saved',
          'new event: capExceeded',
          'new event: writeFailed',
          'notification action',
          'undo of the last task',
        ]),
      );
    },
    TIMEOUT_MS,
  );

  it(
    'has the pending notifications and the widget content of the stored events',
    async () => {
      const coverage = await runSimulations(
        STEP_COUNT,
        assertProjectionInvariants,
      );

      expect(coverage).toEqual(
        expect.arrayContaining([
          'compared 0 notifications',
          'compared 48 notifications',
        ]),
      );
    },
    TIMEOUT_MS,
  );
});
