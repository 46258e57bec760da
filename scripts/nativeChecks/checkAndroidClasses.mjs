import path from 'node:path';
import { findCaptures } from './findCaptures.mjs';
import {
  ANDROID_SOURCE_DIRECTORY,
  listFiles,
  readCodegenConfig,
  readTextFile,
} from './projectFiles.mjs';
import { readKotlinFiles } from './readKotlinFiles.mjs';

// An attribute value such as ".MainActivity" or "com.doorby.app.MainActivity".
const XML_CLASS_PATTERN = /\w="([a-z\d.]*\.[A-Z][a-z]\w*)"/g;
// An unqualified use of an Android component or of a React Native module or package.
const KOTLIN_CLASS_PATTERN =
  /(?<![\w.])([A-Z]\w+(?:Activity|Module|Package|Provider|Receiver))(?:::class|\(|\.\w)/g;

/**
 * Reports each reference in XML or Kotlin to an undefined class in the app's
 * namespace. Framework and library classes are not resolved.
 */
export function checkAndroidClasses(projectRoot) {
  const [namespace] = findCaptures(
    readTextFile(projectRoot, 'android/app/build.gradle'),
    /namespace\W+([\w.]+)/g,
  );
  const kotlinFiles = readKotlinFiles(projectRoot);
  const definedNames = new Set([
    ...kotlinFiles.flatMap(kotlinFile => kotlinFile.declaredNames),
    ...listGeneratedClasses(projectRoot, namespace),
  ]);
  const references = [
    ...listXmlReferences(projectRoot, namespace),
    ...kotlinFiles.flatMap(listKotlinReferences),
  ];
  return references
    .filter(({ name }) => name.startsWith(`${namespace}.`))
    .filter(({ name }) => !definedNames.has(getTopLevelName(name)))
    .map(({ file, name }) => `${file}: ${name} does not exist`);
}

function listGeneratedClasses(projectRoot, namespace) {
  const { android, jsSrcsDir } = readCodegenConfig(projectRoot);
  const specClasses = listFiles(projectRoot, jsSrcsDir, ['.ts']).map(
    file => `${android.javaPackageName}.${path.parse(file).name}Spec`,
  );
  return [`${namespace}.BuildConfig`, `${namespace}.R`, ...specClasses];
}

function listXmlReferences(projectRoot, namespace) {
  const files = listFiles(projectRoot, ANDROID_SOURCE_DIRECTORY, ['.xml']);
  return files.flatMap(file =>
    findCaptures(readTextFile(projectRoot, file), XML_CLASS_PATTERN)
      .map(name => (name.startsWith('.') ? `${namespace}${name}` : name))
      .map(name => ({ file, name })),
  );
}

function listKotlinReferences({ file, text, packageName, importedNames }) {
  const samePackageNames = findCaptures(text, KOTLIN_CLASS_PATTERN)
    .filter(
      name => !importedNames.some(imported => imported.endsWith(`.${name}`)),
    )
    .map(name => `${packageName}.${name}`);
  return [...importedNames, ...samePackageNames].map(name => ({ file, name }));
}

/** Removes the members from a qualified name: "a.Outer.Inner" gives "a.Outer". */
function getTopLevelName(qualifiedName) {
  return qualifiedName.replace(/(\.[A-Z]\w*)\..+$/, '$1');
}
