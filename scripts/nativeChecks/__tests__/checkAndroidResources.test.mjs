import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkAndroidResources } from '../checkAndroidResources.mjs';
import {
  ANDROID_MANIFEST_FILE,
  createProjectCopy,
  KOTLIN_DIRECTORY,
} from './projectCopy.mjs';

const EXAMPLE_KOTLIN_FILE = `${KOTLIN_DIRECTORY}/Example.kt`;
const EXAMPLE_VALUES_FILE = 'android/app/src/main/res/values/example.xml';

it('reports an undefined resource in the manifest', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    ANDROID_MANIFEST_FILE,
    '@string/app_name',
    '@string/missing',
  );

  assert.deepEqual(checkAndroidResources(project.root), [
    `${ANDROID_MANIFEST_FILE}: resource string/missing does not exist`,
  ]);
});

it('reports an undefined resource in the text of an XML element', context => {
  const project = createProjectCopy(context);
  project.writeFile(
    EXAMPLE_VALUES_FILE,
    '<resources><color name="example">@color/missing</color></resources>',
  );

  assert.deepEqual(checkAndroidResources(project.root), [
    `${EXAMPLE_VALUES_FILE}: resource color/missing does not exist`,
  ]);
});

it('reports an undefined resource in Kotlin', context => {
  const project = createProjectCopy(context);
  project.writeFile(EXAMPLE_KOTLIN_FILE, 'val viewId = R.id.missing');

  assert.deepEqual(checkAndroidResources(project.root), [
    `${EXAMPLE_KOTLIN_FILE}: resource id.missing does not exist`,
  ]);
});

it('accepts a framework resource in Kotlin', context => {
  const project = createProjectCopy(context);
  project.writeFile(EXAMPLE_KOTLIN_FILE, 'val viewId = android.R.id.content');

  assert.deepEqual(checkAndroidResources(project.root), []);
});
