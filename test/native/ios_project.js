import fs from 'fs';
import path from 'path';
import {parse as parseProject} from '@bacons/xcode/json';
import plist from 'plist';

const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');
const {objects, rootObject} = parseProject(
  readFile('Squeaky.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];
const filePathsById = new Map(listGroupFiles(project.mainGroup, ''));

// Every path in this module is relative to ios/.

export function readFile(filePath) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

function readPlist(filePath) {
  return plist.parse(readFile(filePath));
}

/** Returns width times height in pixels, from the PNG's header. */
export function readPngArea(filePath) {
  const png = fs.readFileSync(path.join(IOS_DIRECTORY, filePath));
  return png.readUInt32BE(16) * png.readUInt32BE(20);
}

export function hasFile(filePath) {
  return fs.existsSync(path.join(IOS_DIRECTORY, filePath));
}

/** Returns the sorted paths under directories that match pattern. */
export function findFiles(directories, pattern) {
  return directories
    .flatMap(directory =>
      fs
        .readdirSync(path.join(IOS_DIRECTORY, directory), {recursive: true})
        .map(name => path.join(directory, name)),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the paths that the project references, except generated files. */
export function listReferencedFiles() {
  return [...filePathsById]
    .filter(([id]) => objects[id].sourceTree === '<group>')
    .map(([, filePath]) => filePath)
    .filter(filePath => !filePath.startsWith('Pods/'));
}

/** Returns the files, settings and property lists of a target. */
export function loadTarget(name, configurationName = 'Release') {
  const target = findObject(project.targets, {name});
  const {buildSettings} = findObject(
    objects[target.buildConfigurationList].buildConfigurations,
    {name: configurationName},
  );
  const listPhaseFiles = isa =>
    (findObject(target.buildPhases, {isa})?.files ?? [])
      .map(id => filePathsById.get(objects[id].fileRef))
      .sort();

  return {
    buildSettings,
    buildPhases: target.buildPhases.map(id => objects[id]),
    dependencyNames: target.dependencies.map(
      id => objects[objects[id].target].name,
    ),
    sources: listPhaseFiles('PBXSourcesBuildPhase'),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    embeddedProducts: listPhaseFiles('PBXCopyFilesBuildPhase'),
    info: readPlist(buildSettings.INFOPLIST_FILE),
    entitlements: readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
  };
}

function findObject(ids, attributes) {
  return ids
    .map(id => objects[id])
    .find(object =>
      Object.entries(attributes).every(([key, value]) => object[key] === value),
    );
}

/** Returns an [id, path] pair for each file under the object with id. */
function listGroupFiles(id, parentPath) {
  const {children, path: ownPath = ''} = objects[id];
  const fullPath = path.join(parentPath, ownPath);
  return children
    ? children.flatMap(childId => listGroupFiles(childId, fullPath))
    : [[id, fullPath]];
}
