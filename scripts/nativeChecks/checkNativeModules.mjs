import { rmSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidModule } from './checkAndroidModule.mjs';
import { checkIosModule } from './checkIosModule.mjs';
import { listFiles, readCodegenConfig, readTextFile } from './projectFiles.mjs';
import { runPackageBinary } from './runPackageBinary.mjs';

const OUTPUT_DIRECTORY = 'build/codegen';
const IOS_OUTPUT_DIRECTORY = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;
// Unlike Gradle, the CLI ignores codegenConfig.android.javaPackageName.
const ANDROID_OUTPUT_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;

/** Runs codegen and reports each spec method that a platform does not implement. */
export function checkNativeModules(projectRoot) {
  runCodegen(projectRoot);
  const { name: libraryName, jsSrcsDir } = readCodegenConfig(projectRoot);
  const specHeader = readTextFile(
    projectRoot,
    `${IOS_OUTPUT_DIRECTORY}/${libraryName}/${libraryName}.h`,
  );
  return listFiles(projectRoot, jsSrcsDir, ['.ts']).flatMap(specFile => {
    const moduleName = path.parse(specFile).name.replace(/^Native/, '');
    const specClass = readTextFile(
      projectRoot,
      `${ANDROID_OUTPUT_DIRECTORY}/Native${moduleName}Spec.java`,
    );
    return [
      ...checkAndroidModule(projectRoot, moduleName, specClass),
      ...checkIosModule(projectRoot, moduleName, specHeader),
    ];
  });
}

function runCodegen(projectRoot) {
  const outputPath = path.join(projectRoot, OUTPUT_DIRECTORY);
  rmSync(outputPath, { recursive: true, force: true });
  runPackageBinary(
    'react-native',
    ['codegen', '--platform=all', `--outputPath=${outputPath}`],
    projectRoot,
  );
}
