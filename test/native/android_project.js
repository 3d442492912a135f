import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';

export const APPLICATION_ID = 'com.squeakyboards.app';
export const APP_DIRECTORY = path.resolve(__dirname, '../../android/app');

/** Returns the contents of filePath, which is relative to android/app. */
export function readAppFile(filePath) {
  return fs.readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

/** Returns the files under directory. All paths are relative to android/app. */
export function listAppFiles(directory) {
  return fs
    .readdirSync(path.join(APP_DIRECTORY, directory), {recursive: true})
    .filter(name => /\.(kt|png|xml)$/.test(name))
    .map(name => path.join(directory, name));
}

/** Returns the root element of filePath. Throws if the XML is malformed. */
export function readXml(filePath) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(readAppFile(filePath), 'text/xml')
    .documentElement;
}

/** Returns the source of className, which is relative to APPLICATION_ID. */
export function readKotlinClass(className) {
  const classPath = `${APPLICATION_ID}${className}`.replaceAll('.', '/');
  return readAppFile(`src/main/java/${classPath}.kt`);
}

export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the android: attributes of element, keyed without the prefix. */
export function getAndroidAttributes(element) {
  return Object.fromEntries(
    Array.from(element.attributes)
      .filter(attribute => attribute.prefix === 'android')
      .map(attribute => [attribute.localName, attribute.value]),
  );
}

/** Returns the first capture group of each match of pattern in text. */
export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
