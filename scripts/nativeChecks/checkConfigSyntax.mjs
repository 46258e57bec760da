import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { parseXml } from './parseXml.mjs';
import { listNativeFiles, readTextFile } from './projectFiles.mjs';

const PARSER_BY_EXTENSION = {
  '.entitlements': parsePlist,
  '.json': JSON.parse,
  '.pbxproj': parseXcodeProject,
  '.plist': parsePlist,
  '.storyboard': parseXml,
  '.xcprivacy': parsePlist,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

/** Reports each native configuration or resource file that does not parse. */
export function checkConfigSyntax(projectRoot) {
  const files = listNativeFiles(projectRoot, Object.keys(PARSER_BY_EXTENSION));
  return files.flatMap(file => {
    const parseText = PARSER_BY_EXTENSION[path.extname(file)];
    try {
      parseText(readTextFile(projectRoot, file));
      return [];
    } catch (error) {
      return [`${file}: ${error.message}`];
    }
  });
}
