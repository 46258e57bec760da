import { findCaptures } from './findCaptures.mjs';
import {
  ANDROID_SOURCE_DIRECTORY,
  listFiles,
  readTextFile,
} from './projectFiles.mjs';
import { readAndroidResources } from './readAndroidResources.mjs';

// Neither pattern matches a framework resource: @android:id/x or android.R.id.x.
const XML_REFERENCE_PATTERN = /[">]@([a-z]+\/[\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.([a-z]+\.\w+)/g;

// Gradle merges AppCompat's resources into the app's namespace.
const APPCOMPAT_RESOURCE_PATTERN = /^\w+\/abc_/;

/** Reports each reference in XML or Kotlin to an undefined resource. */
export function checkAndroidResources(projectRoot) {
  const definedKeys = new Set(
    readAndroidResources(projectRoot).map(getResourceKey),
  );
  const files = listFiles(projectRoot, ANDROID_SOURCE_DIRECTORY, [
    '.kt',
    '.xml',
  ]);
  return files.flatMap(file => {
    const pattern = file.endsWith('.kt')
      ? KOTLIN_REFERENCE_PATTERN
      : XML_REFERENCE_PATTERN;
    return findCaptures(readTextFile(projectRoot, file), pattern)
      .filter(reference => !APPCOMPAT_RESOURCE_PATTERN.test(reference))
      .filter(reference => !definedKeys.has(getResourceKey(reference)))
      .map(reference => `${file}: resource ${reference} does not exist`);
  });
}

/** "style/Widget.Title" in XML and "style.Widget_Title" in Kotlin have one key. */
function getResourceKey(reference) {
  return reference.replace(/[/.]/g, '_');
}
