import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { readTextFile } from './projectFiles.mjs';

const XCODE_PROJECT_FILE = 'ios/Doorby.xcodeproj/project.pbxproj';

/**
 * Returns {name, sourceFiles, resourceFiles, entitlementsFiles} for each target,
 * with paths relative to projectRoot. entitlementsFiles has one element for
 * each distinct CODE_SIGN_ENTITLEMENTS value; an unset value is undefined.
 */
export function readXcodeTargets(projectRoot) {
  const { objects, rootObject } = parseXcodeProject(
    readTextFile(projectRoot, XCODE_PROJECT_FILE),
  );
  const { mainGroup, targets } = objects[rootObject];
  const pathByFileId = new Map(listFilePaths(objects, mainGroup, 'ios'));

  function listPhaseFiles(target, phaseType) {
    return target.buildPhases
      .map(phaseId => objects[phaseId])
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => phase.files)
      .map(buildFileId => pathByFileId.get(objects[buildFileId].fileRef));
  }

  function listEntitlementsFiles(target) {
    const files = objects[target.buildConfigurationList].buildConfigurations
      .map(id => objects[id].buildSettings.CODE_SIGN_ENTITLEMENTS)
      .map(file => file && `ios/${file}`);
    return [...new Set(files)];
  }

  return targets
    .map(targetId => objects[targetId])
    .map(target => ({
      name: target.name,
      sourceFiles: listPhaseFiles(target, 'PBXSourcesBuildPhase'),
      resourceFiles: listPhaseFiles(target, 'PBXResourcesBuildPhase'),
      entitlementsFiles: listEntitlementsFiles(target),
    }));
}

/** Returns an [id, path] pair for each file reference at or below objectId. */
function listFilePaths(objects, objectId, parentDirectory) {
  const { children, path: relativePath = '' } = objects[objectId];
  const objectPath = path.posix.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listFilePaths(objects, childId, objectPath))
    : [[objectId, objectPath]];
}
