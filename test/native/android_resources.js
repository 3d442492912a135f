import path from 'node:path';
import {
  findCaptures,
  findElements,
  listAppFiles,
  readAppFile,
  readXml,
} from './android_project';

// Every function here names a resource as "type/name", as in "drawable/ic_close".

const RESOURCE_FILES = [
  ...listAppFiles('src/main/res'),
  ...listAppFiles('src/main/res-artwork'),
];

export const XML_FILES = [
  'src/main/AndroidManifest.xml',
  ...RESOURCE_FILES.filter(file => file.endsWith('.xml')),
];

export function listDefinedResources() {
  return [
    ...RESOURCE_FILES.flatMap(listResourcesInFile),
    ...findInFiles(XML_FILES, /"@\+(id\/\w+)"/g),
  ];
}

export function listXmlReferences() {
  return findInFiles(XML_FILES, /[">]@(\w+\/[\w.]+)/g);
}

export function listKotlinReferences() {
  return findInFiles(listAppFiles('src/main/java'), /\bR\.(\w+\.\w+)/g).map(
    reference => reference.replace('.', '/'),
  );
}

function listResourcesInFile(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.basename(file).split('.')[0]}`];
  }
  return findElements(readXml(file), '*')
    .filter(element => element.tagName !== 'item')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
}

function findInFiles(files, pattern) {
  return files.flatMap(file => findCaptures(readAppFile(file), pattern));
}
