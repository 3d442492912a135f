/** @jest-environment node */
import {spawnSync} from 'child_process';
import path from 'path';
import {name as componentName} from '../../app.json';
import {
  findFiles,
  hasFile,
  listReferencedFiles,
  loadTarget,
  readFile,
} from '../../test/native/ios_project';

const APP_ID = 'com.squeakyboards.app';
const PLUGINS_DESTINATION = 13;
const app = loadTarget('Squeaky');

it('references only files that exist', () => {
  expect(listReferencedFiles().filter(file => !hasFile(file))).toEqual([]);
});

describe.each([
  ['Squeaky', APP_ID],
  ['SqueakyWidgets', `${APP_ID}.widgets`],
])('the target %s', (name, expectedBundleId) => {
  const target = loadTarget(name);
  const fontPaths = findFiles(['../assets/fonts'], /\.ttf$/);

  it.each(['Debug', 'Release'])('has its bundle id in %s', configuration => {
    const {buildSettings} = loadTarget(name, configuration);

    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(expectedBundleId);
  });

  it('compiles exactly its own and the shared sources', () => {
    expect(target.sources).toEqual(
      findFiles([name, 'Shared', 'WidgetCore/Sources'], /\.(swift|m)$/),
    );
  });

  it('bundles its asset catalog and privacy manifest', () => {
    const ownResources = target.resources.filter(file => file.startsWith(name));

    expect(ownResources).toEqual(findFiles([name], /\.(xcassets|xcprivacy)$/));
  });

  it('bundles the fonts', () => {
    expect(target.resources).toEqual(expect.arrayContaining(fontPaths));
  });

  it('registers the fonts', () => {
    expect(target.info.UIAppFonts).toEqual(
      fontPaths.map(fontPath => path.basename(fontPath)),
    );
  });

  it('is entitled to the App Group that holds the widget files', () => {
    const [, appGroupId] = readFile('Shared/WidgetFiles.swift').match(
      /appGroupId = "(.+)"/,
    );

    expect(
      target.entitlements['com.apple.security.application-groups'],
    ).toEqual([appGroupId]);
  });
});

describe('the widget extension', () => {
  it('is a WidgetKit extension', () => {
    expect(loadTarget('SqueakyWidgets').info.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is built before the app', () => {
    expect(app.dependencyNames).toEqual(['SqueakyWidgets']);
  });

  it("is embedded in the app's PlugIns directory", () => {
    const embedPhase = findBuildPhase('Embed Foundation Extensions');

    expect(app.embeddedProducts).toEqual(['SqueakyWidgets.appex']);
    expect(embedPhase.dstSubfolderSpec).toBe(PLUGINS_DESTINATION);
  });
});

describe('the app', () => {
  it('starts the component that JavaScript registers', () => {
    expect(readFile('Squeaky/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('registers the URL scheme of widget links', () => {
    const linkSchemes = readFile('Shared/DeepLink.swift').match(
      /\w+(?=:\/\/)/g,
    );

    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      ...new Set(linkSchemes),
    ]);
  });

  it('is entitled to the iCloud container that it opens', () => {
    const [, containerId] = readFile('Squeaky/Modules/CloudFiles.swift').match(
      /CKContainer\(identifier: "(.+)"\)/,
    );

    expect(
      app.entitlements['com.apple.developer.icloud-container-identifiers'],
    ).toEqual([containerId]);
  });

  it('permits the task of react-native-background-fetch', () => {
    expect(app.info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });
});

describe('the server host check', () => {
  function runCheck(env) {
    const {shellPath, shellScript} = findBuildPhase('Check server host');
    return spawnSync(shellPath, ['-c', shellScript], {env, encoding: 'utf8'});
  }

  it('fails a release build without a host and names the setting', () => {
    expect(runCheck({CONFIGURATION: 'Release'})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('SQUEAKY_SERVER_HOST'),
    });
  });

  it('passes a release build with a host', () => {
    const env = {CONFIGURATION: 'Release', SQUEAKY_SERVER_HOST: 'example.com'};

    expect(runCheck(env).status).toBe(0);
  });

  it('passes a debug build without a host', () => {
    expect(runCheck({CONFIGURATION: 'Debug'}).status).toBe(0);
  });
});

function findBuildPhase(name) {
  return app.buildPhases.find(phase => phase.name === name);
}
