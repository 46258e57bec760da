import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkAppGroupIds } from '../checkAppGroupIds.mjs';
import { createProjectCopy } from './projectCopy.mjs';

it('reports a different App Group id in the widget entitlements', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    'ios/DoorbyWidget/DoorbyWidget.entitlements',
    'group.com.doorby.app',
    'group.other',
  );

  assert.deepEqual(checkAppGroupIds(project.root), [
    'Xcode target DoorbyWidget: App Group ids must be [group.com.doorby.app], got [group.other]',
  ]);
});

it('reports a different App Group id in the Swift source', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    'ios/Shared/WidgetContentStore.swift',
    'group.com.doorby.app',
    'group.other',
  );

  assert.deepEqual(checkAppGroupIds(project.root), [
    'Xcode target Doorby: App Group ids must be [group.other], got [group.com.doorby.app]',
    'Xcode target DoorbyWidget: App Group ids must be [group.other], got [group.com.doorby.app]',
  ]);
});

it('reports a build configuration without entitlements', context => {
  const project = createProjectCopy(context);
  project.replaceText(
    'ios/Doorby.xcodeproj/project.pbxproj',
    'CODE_SIGN_ENTITLEMENTS = Doorby/Doorby.entitlements;',
    '',
  );

  assert.deepEqual(checkAppGroupIds(project.root), [
    'Xcode target Doorby: App Group ids must be [group.com.doorby.app], got []',
  ]);
});
