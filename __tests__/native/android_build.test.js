import {name as componentName} from '../../app.json';
import {
  APPLICATION_ID,
  findCaptures,
  readAppFile,
  readKotlinClass,
} from '../../test/native/android_project';

const buildScript = readAppFile('build.gradle');

describe('the Android build', () => {
  it('uses one application id and namespace', () => {
    const ids = findCaptures(
      buildScript,
      /(?:namespace|applicationId) = "(.+)"/g,
    );

    expect(ids).toEqual([APPLICATION_ID, APPLICATION_ID]);
  });

  it('assigns only the release signing configuration', () => {
    const names = findCaptures(buildScript, /signingConfigs\.(\w+)/g);

    expect(names).toEqual(['release']);
  });

  it('takes the signing credentials from Gradle properties', () => {
    const propertyNames = findCaptures(
      buildScript,
      /(?:storePassword|keyAlias|keyPassword) = project\.findProperty\("(\w+)"\)$/gm,
    );

    expect(propertyNames).toEqual([
      'SQUEAKY_UPLOAD_STORE_PASSWORD',
      'SQUEAKY_UPLOAD_KEY_ALIAS',
      'SQUEAKY_UPLOAD_KEY_PASSWORD',
    ]);
  });

  it('does not refer to the debug key', () => {
    expect(buildScript).not.toMatch(/debug\.keystore|androiddebugkey/);
  });

  it('compiles the generated artwork', () => {
    expect(buildScript).toContain('res.srcDir("src/main/res-artwork")');
  });

  it('starts the component that app.json names', () => {
    expect(readKotlinClass('.MainActivity')).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });
});
