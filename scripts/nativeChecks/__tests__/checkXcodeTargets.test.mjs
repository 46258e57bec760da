import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkXcodeTargets } from '../checkXcodeTargets.mjs';
import { createProjectCopy } from './projectCopy.mjs';

it('reports a source file that is missing from its Xcode target', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    'ios/Doorby.xcodeproj/project.pbxproj',
    /\w+ \/\* SceneDelegate\.swift in Sources \*\/,/,
    '',
  );

  assert.deepEqual(checkXcodeTargets(project.root), [
    'ios/Doorby/SceneDelegate.swift: missing from Xcode target Doorby',
  ]);
});

it('requires a shared source file in both Xcode targets', context => {
  const project = createProjectCopy(context);
  project.writeFile('ios/Shared/Example.swift', '');

  assert.deepEqual(checkXcodeTargets(project.root), [
    'ios/Shared/Example.swift: missing from Xcode target Doorby',
    'ios/Shared/Example.swift: missing from Xcode target DoorbyWidget',
  ]);
});

it('reports an Xcode reference to a deleted file', context => {
  const project = createProjectCopy(context);
  project.deleteFile('src/assets/fonts/PretendardStd-Regular.otf');

  assert.deepEqual(checkXcodeTargets(project.root), [
    'src/assets/fonts/PretendardStd-Regular.otf: in Xcode target Doorby but does not exist',
  ]);
});
