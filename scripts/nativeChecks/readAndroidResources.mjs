import { readdirSync } from 'node:fs';
import path from 'node:path';
import { findCaptures } from './findCaptures.mjs';
import { parseXml } from './parseXml.mjs';
import { ANDROID_SOURCE_DIRECTORY, readTextFile } from './projectFiles.mjs';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/main/res`;

/** Returns "TYPE/NAME" for each resource that the app defines. */
export function readAndroidResources(projectRoot) {
  const entries = readdirSync(path.join(projectRoot, RESOURCE_DIRECTORY), {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .flatMap(entry => readFileResources(entry.parentPath, entry.name));
}

function readFileResources(directory, fileName) {
  // A directory name is the resource type and its qualifiers: "drawable-night".
  const [resourceType] = path.basename(directory).split('-');
  const [resourceName] = fileName.split('.');
  const text = readTextFile(directory, fileName);
  return resourceType === 'values'
    ? parseValueResources(text)
    : [
        `${resourceType}/${resourceName}`,
        ...findCaptures(text, /@\+(id\/\w+)/g),
      ];
}

function parseValueResources(xml) {
  return Array.from(parseXml(xml).documentElement.childNodes)
    .filter(node => node.nodeType === node.ELEMENT_NODE)
    .map(element => `${getValueType(element)}/${element.getAttribute('name')}`);
}

function getValueType(element) {
  if (element.tagName === 'item') {
    return element.getAttribute('type');
  }
  return element.tagName.endsWith('-array') ? 'array' : element.tagName;
}
