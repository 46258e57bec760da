import { DOMParser } from '@xmldom/xmldom';

/** Throws on every syntax error, including those from which xmldom can recover. */
export function parseXml(text) {
  const parser = new DOMParser({
    onError: (_level, message) => {
      throw new SyntaxError(message);
    },
  });
  return parser.parseFromString(text, 'text/xml');
}
