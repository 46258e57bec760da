import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';

export const GENERATED_DIRECTORY_NAMES = new Set([
  '.cxx',
  '.gradle',
  '.idea',
  'build',
  'DerivedData',
  'Pods',
  'xcuserdata',
]);

/** Lists recursively. directory and the results are relative to projectRoot. */
export function listFiles(projectRoot, directory, extensions) {
  return readdirSync(path.join(projectRoot, directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORY_NAMES.has(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      if (entry.isDirectory()) {
        return listFiles(projectRoot, entryPath, extensions);
      }
      return extensions.includes(path.extname(entry.name)) ? [entryPath] : [];
    });
}

export function listNativeFiles(projectRoot, extensions) {
  return [
    ...listFiles(projectRoot, 'android', extensions),
    ...listFiles(projectRoot, 'ios', extensions),
  ];
}

export function readTextFile(projectRoot, file) {
  return readFileSync(path.join(projectRoot, file), 'utf8');
}

export function readCodegenConfig(projectRoot) {
  return JSON.parse(readTextFile(projectRoot, 'package.json')).codegenConfig;
}
