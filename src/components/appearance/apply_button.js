import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {getLookItem} from '../../theme/catalog';
import {SPACING} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {useStore} from '../store_context';

const NOUNS_BY_KIND = {
  theme: 'theme',
  frame: 'frame',
  pattern: 'pattern',
  markerSet: 'marker set',
  icon: 'icon',
};

function getFootnote({appearance, services}, visibleKind) {
  const {lockedKind} = appearance;
  if (lockedKind && lockedKind !== visibleKind) {
    const {name} = getLookItem(
      lockedKind,
      appearance.getSelectedId(lockedKind),
    );
    return `The ${name} ${NOUNS_BY_KIND[lockedKind]} needs Plus.`;
  }
  if (visibleKind === 'icon') {
    return services.appIcon.isChangeDeferred
      ? 'The icon changes after you leave Squeaky.'
      : null;
  }
  return appearance.board.isShared
    ? 'Everyone on this board sees its look.'
    : null;
}

/** The Apply button, below a footnote for the tab of visibleKind. */
export const ApplyButton = observer(function ApplyButton({
  visibleKind,
  onPress,
}) {
  const store = useStore();
  const {lockedKind, hasChanges, isChangingIcon} = store.appearance;
  const footnote = getFootnote(store, visibleKind);
  return (
    <View style={styles.container}>
      {footnote && (
        <AppText variant="caption" tone="secondaryText" align="center">
          {footnote}
        </AppText>
      )}
      <Button
        title={lockedKind ? 'Apply with Plus' : 'Apply'}
        icon={lockedKind && Lock}
        isBusy={isChangingIcon}
        disabled={!hasChanges}
        onPress={onPress}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingTop: SPACING.md},
});
