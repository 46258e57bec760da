import { findCaptures } from './findCaptures.mjs';
import { readKotlinFiles } from './readKotlinFiles.mjs';

/** Reports each abstract method in the Java source specClass that has no override. */
export function checkAndroidModule(projectRoot, moduleName, specClass) {
  const specName = `Native${moduleName}Spec`;
  const subclassPattern = new RegExp(`:\\s*${specName}\\(`);
  const implementation = readKotlinFiles(projectRoot).find(({ text }) =>
    subclassPattern.test(text),
  );
  if (!implementation) {
    return [`android: no Kotlin class extends ${specName}`];
  }
  const { file, text } = implementation;
  const overriddenNames = findCaptures(text, /override fun (\w+)\(/g);
  return findCaptures(specClass, /public abstract .*?(\w+)\(/g)
    .filter(methodName => !overriddenNames.includes(methodName))
    .map(methodName => `${file}: ${methodName} is not implemented`);
}
