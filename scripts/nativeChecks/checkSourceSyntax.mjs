import { listNativeFiles } from './projectFiles.mjs';
import { runPackageBinary } from './runPackageBinary.mjs';

/** Reports each ERROR node in the syntax trees of the Kotlin and Swift files. */
export function checkSourceSyntax(projectRoot) {
  return [
    ...findSyntaxErrors(projectRoot, 'kotlin', ['.kt', '.kts']),
    ...findSyntaxErrors(projectRoot, 'swift', ['.swift']),
  ];
}

function findSyntaxErrors(projectRoot, language, extensions) {
  const rule = { id: 'syntax-error', language, rule: { kind: 'ERROR' } };
  const files = listNativeFiles(projectRoot, extensions);
  const matchesJson = runPackageBinary(
    'ast-grep',
    [
      'scan',
      '--json=compact',
      '--inline-rules',
      JSON.stringify(rule),
      ...files,
    ],
    projectRoot,
  );
  return JSON.parse(matchesJson).map(
    ({ file, range }) => `${file}:${range.start.line + 1}: syntax error`,
  );
}
