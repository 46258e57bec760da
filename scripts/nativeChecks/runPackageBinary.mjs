import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from './projectFiles.mjs';

/** Returns stdout. Throws if the exit code is not 0. */
export function runPackageBinary(binaryName, args, workingDirectory) {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules/.bin', binaryName);
  return execFileSync(binaryPath, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
