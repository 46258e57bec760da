import { existsSync } from 'node:fs';
import path from 'node:path';
import { listFiles } from './projectFiles.mjs';
import { readXcodeTargets } from './readXcodeTargets.mjs';

/** Reports each difference between the Xcode targets and the files on disk. */
export function checkXcodeTargets(projectRoot) {
  const targets = readXcodeTargets(projectRoot);
  const sourceFiles = listFiles(projectRoot, 'ios', ['.m', '.mm', '.swift']);
  return [
    ...sourceFiles.flatMap(file => checkTargetMembership(file, targets)),
    ...targets.flatMap(target => checkFileReferences(projectRoot, target)),
  ];
}

/** A file in ios/TARGET_NAME belongs to that target; any other, to all targets. */
function checkTargetMembership(file, targets) {
  const owningTarget = targets.find(({ name }) =>
    file.startsWith(`ios/${name}/`),
  );
  const expectedTargets = owningTarget ? [owningTarget] : targets;
  return expectedTargets
    .filter(target => !target.sourceFiles.includes(file))
    .map(target => `${file}: missing from Xcode target ${target.name}`);
}

function checkFileReferences(projectRoot, target) {
  return [...target.sourceFiles, ...target.resourceFiles]
    .filter(file => !existsSync(path.join(projectRoot, file)))
    .map(file => `${file}: in Xcode target ${target.name} but does not exist`);
}
