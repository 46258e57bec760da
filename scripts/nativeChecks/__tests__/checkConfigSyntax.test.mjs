import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkConfigSyntax } from '../checkConfigSyntax.mjs';
import { ANDROID_MANIFEST_FILE, createProjectCopy } from './projectCopy.mjs';

it('reports an unclosed XML element', context => {
  const project = createProjectCopy(context);
  project.replaceText(ANDROID_MANIFEST_FILE, '</activity>', '');

  assert.match(
    checkConfigSyntax(project.root).join(),
    /AndroidManifest\.xml: /,
  );
});

it('reports a property list key without a value', context => {
  const project = createProjectCopy(context);
  project.replaceText('ios/Doorby/Info.plist', '<true/>', '');

  assert.match(checkConfigSyntax(project.root).join(), /Info\.plist: /);
});

it('reports a missing semicolon in the Xcode project', context => {
  const project = createProjectCopy(context);
  project.replaceText('ios/Doorby.xcodeproj/project.pbxproj', ';', '');

  assert.match(checkConfigSyntax(project.root).join(), /project\.pbxproj: /);
});
