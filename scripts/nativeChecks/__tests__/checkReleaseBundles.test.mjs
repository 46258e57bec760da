import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findDevSources } from '../checkReleaseBundles.mjs';

it('finds a bundle source under dev/', () => {
  const sourceMap = { sources: ['/app/index.js', '/app/dev/FakeClock.ts'] };

  assert.deepEqual(findDevSources('/app', sourceMap), ['dev/FakeClock.ts']);
});

it('ignores the dev directory of a dependency', () => {
  const sourceMap = { sources: ['/app/node_modules/library/dev/index.js'] };

  assert.deepEqual(findDevSources('/app', sourceMap), []);
});
