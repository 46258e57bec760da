import { isDeepStrictEqual } from 'node:util';
import { parse as parsePlist } from 'plist';
import { findCaptures } from './findCaptures.mjs';
import { readTextFile } from './projectFiles.mjs';
import { readXcodeTargets } from './readXcodeTargets.mjs';

const CONTENT_STORE_FILE = 'ios/Shared/WidgetContentStore.swift';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** Reports each target whose App Group entitlement differs from appGroupId in Swift. */
export function checkAppGroupIds(projectRoot) {
  const [expectedId] = findCaptures(
    readTextFile(projectRoot, CONTENT_STORE_FILE),
    /appGroupId = "(.+)"/g,
  );
  return readXcodeTargets(projectRoot).flatMap(target =>
    target.entitlementsFiles
      .map(file => (file ? readAppGroupIds(projectRoot, file) : []))
      .filter(ids => !isDeepStrictEqual(ids, [expectedId]))
      .map(
        ids =>
          `Xcode target ${target.name}: App Group ids must be [${expectedId}], got [${ids}]`,
      ),
  );
}

function readAppGroupIds(projectRoot, entitlementsFile) {
  const entitlements = parsePlist(readTextFile(projectRoot, entitlementsFile));
  return entitlements[APP_GROUPS_KEY] ?? [];
}
