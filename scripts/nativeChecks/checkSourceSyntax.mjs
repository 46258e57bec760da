import { listNativeFiles } from './projectFiles.mjs';
import { runPackageBinary } from './runPackageBinary.mjs';

const SYNTAX_ERROR_RULE = {
  any: [
    { kind: 'ERROR' },
    // The parser recovers from a missing brace with an empty token, not an ERROR.
    ...['class_body', 'enum_class_body', 'function_body'].map(kind => ({
      kind,
      has: { regex: '^$' },
    })),
  ],
};

/** Reports the syntax errors in the Kotlin and Swift files. */
export function checkSourceSyntax(projectRoot) {
  return [
    ...findSyntaxErrors(projectRoot, 'kotlin', ['.kt', '.kts']),
    ...findSyntaxErrors(projectRoot, 'swift', ['.swift']),
  ];
}

function findSyntaxErrors(projectRoot, language, extensions) {
  const rule = { id: 'syntax-error', language, rule: SYNTAX_ERROR_RULE };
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
