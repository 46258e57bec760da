import path from 'node:path';
import { build, preview } from 'vite';

/** Builds rootDirectory/index.html into outputDirectory and serves it on a free loopback port. */
export async function serveProductionBuild(rootDirectory, outputDirectory) {
  const config = {
    configFile: 'dev/vite.config.mts',
    root: path.resolve(rootDirectory),
    logLevel: 'error',
    build: { outDir: path.resolve(outputDirectory), emptyOutDir: true },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
