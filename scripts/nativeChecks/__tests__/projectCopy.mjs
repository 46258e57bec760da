import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  GENERATED_DIRECTORY_NAMES,
  PROJECT_ROOT,
  readTextFile,
} from '../projectFiles.mjs';

export const ANDROID_MANIFEST_FILE = 'android/app/src/main/AndroidManifest.xml';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/doorby/app';

const COPIED_PATHS = [
  'android',
  'ios',
  'package.json',
  'src/adapters/specs',
  'src/assets/fonts',
];

/** Copies the native projects to a temporary directory, deleted after the test. */
export function createProjectCopy(testContext) {
  const root = mkdtempSync(path.join(tmpdir(), 'doorby-native-'));
  testContext.after(() => rmSync(root, { recursive: true }));
  for (const copiedPath of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, copiedPath), path.join(root, copiedPath), {
      recursive: true,
      filter: source => !GENERATED_DIRECTORY_NAMES.has(path.basename(source)),
    });
  }

  function writeFile(file, text) {
    writeFileSync(path.join(root, file), text);
  }

  function replaceText(file, pattern, replacement) {
    const originalText = readTextFile(root, file);
    const modifiedText = originalText.replace(pattern, replacement);
    assert.notEqual(
      modifiedText,
      originalText,
      `${file} must match ${pattern}`,
    );
    writeFile(file, modifiedText);
  }

  function deleteFile(file) {
    rmSync(path.join(root, file));
  }

  return { root, writeFile, replaceText, deleteFile };
}
