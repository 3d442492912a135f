import {Lang, parse} from '@ast-grep/napi';
import fs from 'node:fs';
import path from 'node:path';
import {listAppFiles, readAppFile} from './android_project';
import {findFiles, readFile} from './ios_project';
import {listExternMethods} from './ios_sources';

const SERVICES_DIRECTORY = path.resolve(__dirname, '../../src/services');

function formatSignature(moduleName, methodName, argumentCount) {
  return `${moduleName}.${methodName}/${argumentCount}`;
}

/** Returns "Module.method/argumentCount" for each NativeModules call in src/services. */
export function listCalledSignatures() {
  const signatures = fs
    .readdirSync(SERVICES_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'))
    .map(name => fs.readFileSync(path.join(SERVICES_DIRECTORY, name), 'utf8'))
    .flatMap(source =>
      parse(Lang.JavaScript, source)
        .root()
        .findAll('NativeModules.$MODULE.$METHOD($$$ARGUMENTS)'),
    )
    .map(call =>
      formatSignature(
        call.getMatch('MODULE').text(),
        call.getMatch('METHOD').text(),
        call.getMultipleMatches('ARGUMENTS').filter(node => node.isNamed())
          .length,
      ),
    );
  return [...new Set(signatures)].sort();
}

function parseIosModule(objcPath) {
  const objcSource = readFile(objcPath);
  const swiftSource = readFile(objcPath.replace(/\.m$/, '.swift'));
  const [, moduleName] = objcSource.match(/RCT_EXTERN_MODULE\((\w+)/);
  const signatures = listExternMethods(objcSource).map(
    ({selector, parameterTypes}) =>
      formatSignature(
        moduleName,
        selector.split(':')[0],
        parameterTypes.filter(type => !type.startsWith('RCTPromise')).length,
      ),
  );
  if (swiftSource.includes('func constantsToExport()')) {
    signatures.push(formatSignature(moduleName, 'getConstants', 0));
  }
  return signatures;
}

/** Returns the signatures that the iOS modules export to JavaScript. */
export function listIosSignatures() {
  return findFiles(['Squeaky/Modules'], /\.m$/).flatMap(parseIosModule).sort();
}

function parseAndroidModule(kotlinPath) {
  const source = readAppFile(kotlinPath);
  const [, moduleName] = source.match(/const val NAME = "(\w+)"/);
  const signatures = Array.from(
    source.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)/g),
    ([, methodName, parameters]) =>
      formatSignature(
        moduleName,
        methodName,
        parameters.match(/: (?!Promise)/g)?.length ?? 0,
      ),
  );
  if (source.includes('fun getConstants()')) {
    signatures.push(formatSignature(moduleName, 'getConstants', 0));
  }
  return signatures;
}

/** Returns the signatures that the Android modules export to JavaScript. */
export function listAndroidSignatures() {
  return listAppFiles('src/main/java')
    .filter(filePath => filePath.endsWith('Module.kt'))
    .flatMap(parseAndroidModule)
    .sort();
}
