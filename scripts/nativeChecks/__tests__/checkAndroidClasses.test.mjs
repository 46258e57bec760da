import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkAndroidClasses } from '../checkAndroidClasses.mjs';
import {
  ANDROID_MANIFEST_FILE,
  createProjectCopy,
  KOTLIN_DIRECTORY,
} from './projectCopy.mjs';

const EXAMPLE_FILE = `${KOTLIN_DIRECTORY}/Example.kt`;

it('reports an undefined class in the manifest', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    ANDROID_MANIFEST_FILE,
    '".MainActivity"',
    '".MissingActivity"',
  );

  assert.deepEqual(checkAndroidClasses(project.root), [
    `${ANDROID_MANIFEST_FILE}: com.doorby.app.MissingActivity does not exist`,
  ]);
});

it('reports a Kotlin import of an undefined class', context => {
  const project = createProjectCopy(context);
  project.writeFile(
    EXAMPLE_FILE,
    'package com.doorby.app\nimport com.doorby.app.widget.Missing',
  );

  assert.deepEqual(checkAndroidClasses(project.root), [
    `${EXAMPLE_FILE}: com.doorby.app.widget.Missing does not exist`,
  ]);
});

it('reports a Kotlin class literal of an undefined component', context => {
  const project = createProjectCopy(context);
  project.writeFile(
    EXAMPLE_FILE,
    'package com.doorby.app\nval receiverClass = MissingReceiver::class.java',
  );

  assert.deepEqual(checkAndroidClasses(project.root), [
    `${EXAMPLE_FILE}: com.doorby.app.MissingReceiver does not exist`,
  ]);
});
