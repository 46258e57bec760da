import { findCaptures } from './findCaptures.mjs';
import {
  ANDROID_SOURCE_DIRECTORY,
  listFiles,
  readTextFile,
} from './projectFiles.mjs';

// An unindented line: modifiers, keyword, type parameters, receiver type, name.
const TOP_LEVEL_DECLARATION_PATTERN =
  /^(?:\w+ )*(?:class|interface|object|typealias|fun|val|var) (?:<.+?> )?(?:[\w<>?]+\.)*(\w+)/gm;

/**
 * Returns {file, text, packageName, importedNames, declaredNames} for each
 * Kotlin file of the app. The names are fully qualified.
 */
export function readKotlinFiles(projectRoot) {
  return listFiles(projectRoot, ANDROID_SOURCE_DIRECTORY, ['.kt']).map(file => {
    const text = readTextFile(projectRoot, file);
    const [packageName] = findCaptures(text, /^package ([\w.]+)/gm);
    return {
      file,
      text,
      packageName,
      importedNames: findCaptures(text, /^import ([\w.]+)/gm),
      declaredNames: findCaptures(text, TOP_LEVEL_DECLARATION_PATTERN).map(
        name => `${packageName}.${name}`,
      ),
    };
  });
}
