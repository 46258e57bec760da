import { findCaptures } from './findCaptures.mjs';
import { listFiles, readCodegenConfig, readTextFile } from './projectFiles.mjs';

/** Reports each method of the module's protocol in specHeader that is not implemented. */
export function checkIosModule(projectRoot, moduleName, specHeader) {
  const className =
    readCodegenConfig(projectRoot).ios.modulesProvider[moduleName];
  const implementationPattern = new RegExp(
    `^@implementation ${className}\\b`,
    'm',
  );
  const file = listFiles(projectRoot, 'ios', ['.mm']).find(candidate =>
    implementationPattern.test(readTextFile(projectRoot, candidate)),
  );
  if (!file) {
    return [
      `ios: modulesProvider.${moduleName}=${className} has no @implementation`,
    ];
  }
  const [protocolBody] = findCaptures(
    specHeader,
    new RegExp(`@protocol Native${moduleName}Spec (.+?)@end`, 'gs'),
  );
  const implementedSignatures = parseSignatures(
    readTextFile(projectRoot, file),
  );
  return parseSignatures(protocolBody)
    .filter(signature => !implementedSignatures.includes(signature))
    .map(signature => `${file}: ${signature} is not implemented`);
}

/** Returns the instance method signatures, with normalised whitespace. */
function parseSignatures(source) {
  return findCaptures(source, /^- ([^;{]+)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' ').replaceAll('* ', '*'),
  );
}
