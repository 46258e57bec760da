import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkSourceSyntax } from '../checkSourceSyntax.mjs';
import { createProjectCopy, KOTLIN_DIRECTORY } from './projectCopy.mjs';

it('reports a Swift syntax error', context => {
  const project = createProjectCopy(context);
  project.writeFile('ios/Doorby/Example.swift', 'let count = 1)\n');

  assert.deepEqual(checkSourceSyntax(project.root), [
    'ios/Doorby/Example.swift:1: syntax error',
  ]);
});

it('reports a Kotlin syntax error', context => {
  const project = createProjectCopy(context);
  project.writeFile(`${KOTLIN_DIRECTORY}/Example.kt`, 'val count = 1)\n');

  assert.deepEqual(checkSourceSyntax(project.root), [
    `${KOTLIN_DIRECTORY}/Example.kt:1: syntax error`,
  ]);
});

it('reports a Swift type without a closing brace', context => {
  const project = createProjectCopy(context);
  project.writeFile(
    'ios/Doorby/Example.swift',
    'struct Example {\n  func printCount() {\n    print(1)\n}\n',
  );

  assert.deepEqual(checkSourceSyntax(project.root), [
    'ios/Doorby/Example.swift:1: syntax error',
  ]);
});
