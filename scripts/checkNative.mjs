// Validates the native projects and release bundles without a platform SDK.
import { checkAndroidClasses } from './nativeChecks/checkAndroidClasses.mjs';
import { checkAndroidResources } from './nativeChecks/checkAndroidResources.mjs';
import { checkAppGroupIds } from './nativeChecks/checkAppGroupIds.mjs';
import { checkConfigSyntax } from './nativeChecks/checkConfigSyntax.mjs';
import { checkNativeModules } from './nativeChecks/checkNativeModules.mjs';
import { checkReleaseBundles } from './nativeChecks/checkReleaseBundles.mjs';
import { checkSourceSyntax } from './nativeChecks/checkSourceSyntax.mjs';
import { checkXcodeTargets } from './nativeChecks/checkXcodeTargets.mjs';
import { PROJECT_ROOT } from './nativeChecks/projectFiles.mjs';

// Each check takes the project root and returns an array of error messages.
const CHECKS = [
  checkConfigSyntax,
  checkSourceSyntax,
  checkXcodeTargets,
  checkAppGroupIds,
  checkAndroidClasses,
  checkAndroidResources,
  checkNativeModules,
  checkReleaseBundles,
];

for (const check of CHECKS) {
  const errors = check(PROJECT_ROOT);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${check.name}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
