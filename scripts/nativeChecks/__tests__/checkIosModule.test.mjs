import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkIosModule } from '../checkIosModule.mjs';
import { PROJECT_ROOT } from '../projectFiles.mjs';

it('reports an Objective-C method whose parameter type differs from the spec', () => {
  const specHeader = [
    '@protocol NativeDoorbyDeviceSpec <RCTTurboModule>',
    '- (void)setKeepAwake:(double)isEnabled;',
    '@end',
  ].join('\n');

  assert.deepEqual(checkIosModule(PROJECT_ROOT, 'DoorbyDevice', specHeader), [
    'ios/Doorby/Modules/DoorbyDeviceModule.mm: (void)setKeepAwake:(double)isEnabled is not implemented',
  ]);
});
