import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundle, getSourceMapPath } from './buildReleaseBundle.mjs';

/** Builds both release bundles and reports each source file under dev/. */
export function checkReleaseBundles(projectRoot) {
  return ['android', 'ios'].flatMap(platform => {
    const bytecodePath = buildReleaseBundle('index.js', platform);
    const sourceMap = JSON.parse(
      readFileSync(getSourceMapPath(bytecodePath), 'utf8'),
    );
    return findDevSources(projectRoot, sourceMap).map(
      file => `${file}: included in the ${platform} release bundle`,
    );
  });
}

export function findDevSources(projectRoot, sourceMap) {
  return sourceMap.sources
    .map(sourcePath => path.relative(projectRoot, sourcePath))
    .filter(file => file.startsWith(`dev${path.sep}`));
}
