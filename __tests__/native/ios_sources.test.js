/** @jest-environment node */
import {findFiles, readFile} from '../../test/native/ios_project';
import {
  findSyntaxErrorLines,
  listExternMethods,
  listSwiftMethods,
} from '../../test/native/ios_sources';

const SWIFT_DIRECTORIES = [
  'Shared',
  'Squeaky',
  'SqueakyWidgets',
  'WidgetCore/Sources',
  'WidgetCore/Tests',
];

describe('Swift sources', () => {
  it.each([
    'WidgetCore/Package.swift',
    ...findFiles(SWIFT_DIRECTORIES, /\.swift$/),
  ])('%s has no syntax error', filePath => {
    expect(findSyntaxErrorLines(readFile(filePath))).toEqual([]);
  });

  it('reports an unclosed parenthesis as a syntax error', () => {
    expect(findSyntaxErrorLines('func load( {}')).toContain(1);
  });

  it.each(findFiles(['WidgetCore/Sources'], /\.swift$/))(
    '%s imports only Foundation',
    filePath => {
      expect(readFile(filePath).match(/^import .+/gm)).toEqual([
        'import Foundation',
      ]);
    },
  );

  it('keeps React Native out of the widget extension', () => {
    const filePaths = findFiles(['Shared', 'SqueakyWidgets'], /\.swift$/);

    expect(
      filePaths.filter(filePath => /^import React/m.test(readFile(filePath))),
    ).toEqual([]);
  });
});

describe.each(['AppIcon', 'Billing', 'Cloud', 'Config', 'Widgets'])(
  'the native module Squeaky%s',
  name => {
    const swiftSource = readFile(`Squeaky/Modules/${name}Module.swift`);
    const objcSource = readFile(`Squeaky/Modules/${name}Module.m`);

    it('is registered with the name and superclass of its Swift class', () => {
      const [, superclass] = swiftSource.match(
        new RegExp(`@objc\\(Squeaky${name}\\)\\s+final class \\w+: (\\w+)`),
      );

      expect(objcSource).toContain(
        `RCT_EXTERN_MODULE(Squeaky${name}, ${superclass})`,
      );
    });

    it('declares each method with its Swift selector and parameter types', () => {
      expect(listExternMethods(objcSource)).toEqual(
        listSwiftMethods(swiftSource),
      );
    });
  },
);
