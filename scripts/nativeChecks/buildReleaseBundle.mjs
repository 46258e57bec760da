import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './projectFiles.mjs';
import { runPackageBinary } from './runPackageBinary.mjs';

const HERMESC_PATH_BY_HOST_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

/**
 * Bundles entryFile (absolute, or relative to the project root) for platform
 * ("android" or "ios") and compiles it with the options of a release build.
 * Returns the absolute path of the Hermes bytecode.
 */
export function buildReleaseBundle(entryFile, platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles', platform);
  const entryName = path.parse(entryFile).name;
  const bundlePath = path.join(outputDirectory, `${entryName}.bundle`);
  const bytecodePath = path.join(outputDirectory, `${entryName}.hbc`);
  mkdirSync(outputDirectory, { recursive: true });

  runPackageBinary(
    'react-native',
    [
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${getSourceMapPath(bytecodePath)}`,
    ],
    PROJECT_ROOT,
  );
  compileBytecode(bundlePath, bytecodePath);
  return bytecodePath;
}

/** The path of Metro's source map for a result of buildReleaseBundle. */
export function getSourceMapPath(bytecodePath) {
  return bytecodePath.replace(/\.hbc$/, '.bundle.map');
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATH_BY_HOST_PLATFORM[process.platform],
  );
  // -output-source-map moves the debug information out of the bytecode.
  execFileSync(
    hermescPath,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}
