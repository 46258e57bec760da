import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkAndroidModule } from '../checkAndroidModule.mjs';
import { PROJECT_ROOT } from '../projectFiles.mjs';
import { KOTLIN_DIRECTORY } from './projectCopy.mjs';

it('reports a spec method without a Kotlin override', () => {
  const specClass = 'public abstract double getBatteryLevel();';

  assert.deepEqual(
    checkAndroidModule(PROJECT_ROOT, 'DoorbyDevice', specClass),
    [
      `${KOTLIN_DIRECTORY}/device/DeviceModule.kt: getBatteryLevel is not implemented`,
    ],
  );
});
