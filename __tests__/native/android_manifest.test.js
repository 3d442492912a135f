import looks from '../../src/theme/looks.json';
import {
  APPLICATION_ID,
  findCaptures,
  findElements,
  getAndroidAttributes,
  readKotlinClass,
  readXml,
} from '../../test/native/android_project';

const manifest = readXml('src/main/AndroidManifest.xml');

function listAttributes(parent, tagName) {
  return findElements(parent, tagName).map(getAndroidAttributes);
}

function findComponent(name) {
  return findElements(manifest, '*').find(
    element => getAndroidAttributes(element).name === name,
  );
}

describe('the Android manifest', () => {
  const classNames = ['application', 'activity', 'receiver', 'service']
    .flatMap(tagName => listAttributes(manifest, tagName))
    .map(component => component.name);

  it.each(classNames)('names the existing class %s', className => {
    const simpleName = className.split('.').at(-1);

    expect(readKotlinClass(className)).toContain(`\nclass ${simpleName} :`);
  });

  it('does not export the receiver of widget taps', () => {
    const receiver = findComponent('.widget.WidgetTapReceiver');

    expect(getAndroidAttributes(receiver).exported).toBe('false');
  });

  it('opens the URL scheme and invite links in MainActivity', () => {
    expect(listAttributes(findComponent('.MainActivity'), 'data')).toEqual([
      {scheme: 'squeaky'},
      {scheme: 'https', host: '${serverHost}', pathPrefix: '/join/'},
    ]);
  });

  it("declares the widget's configuration activity", () => {
    const widget = readXml('src/main/res/xml/board_widget.xml');
    const activityNames = listAttributes(manifest, 'activity').map(
      activity => APPLICATION_ID + activity.name,
    );

    expect(activityNames).toContain(getAndroidAttributes(widget).configure);
  });
});

describe('the launcher aliases', () => {
  const iconIds = looks.icons.map(icon => icon.id);

  it('show each icon of the catalog', () => {
    expect(listAttributes(manifest, 'activity-alias')).toMatchObject(
      iconIds.map(iconId => ({
        name: `.launcher.${iconId}`,
        icon: `@mipmap/ic_launcher_${iconId}`,
        targetActivity: '.MainActivity',
      })),
    );
  });

  it('are the ones that AppIcons switches', () => {
    const source = readKotlinClass('.AppIcons');
    const [list] = findCaptures(source, /ICON_IDS = listOf\(([^)]+)\)/g);

    expect(findCaptures(list, /"(\w+)"/g)).toEqual(iconIds);
  });

  it('start with only the classic icon enabled', () => {
    const enabledNames = listAttributes(manifest, 'activity-alias')
      .filter(alias => alias.enabled !== 'false')
      .map(alias => alias.name);

    expect(enabledNames).toEqual(['.launcher.classic']);
  });

  it.each(iconIds)('offer the shortcut on the %s icon', iconId => {
    const alias = findComponent(`.launcher.${iconId}`);

    expect(listAttributes(alias, 'meta-data')).toEqual([
      {name: 'android.app.shortcuts', resource: '@xml/shortcuts'},
    ]);
  });
});

describe('the launcher shortcut', () => {
  const activityName = '.NewNoteShortcutActivity';

  it('starts its own activity, not an alias that can be disabled', () => {
    const shortcuts = readXml('src/main/res/xml/shortcuts.xml');

    expect(listAttributes(shortcuts, 'intent')).toMatchObject([
      {
        targetClass: APPLICATION_ID + activityName,
        targetPackage: APPLICATION_ID,
      },
    ]);
  });

  it("runs outside the app's task, which Android would clear", () => {
    const activity = findComponent(activityName);

    expect(getAndroidAttributes(activity).taskAffinity).toBe('');
  });
});
