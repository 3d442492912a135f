import {observer} from 'mobx-react-lite';
import {StyleSheet, Text, View} from 'react-native';
import {getIconLook} from '../../theme/artwork/icons';
import {RADII, SPACING, TYPOGRAPHY} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppIconArt} from '../artwork/app_icon_art';
import {useStore} from '../store_context';

/** The selected app icon on a Home Screen, between two blank icons. */
export const IconPreview = observer(function IconPreview({iconSize}) {
  const colors = useColors();
  const iconId = useStore().appearance.getSelectedId('icon');
  const {theme, inkColor} = getIconLook(iconId);
  const wallpaperStyle = {
    gap: iconSize * 0.12,
    backgroundColor: theme.backgroundColor,
    borderColor: colors.separator,
  };
  const iconStyle = {
    width: iconSize,
    height: iconSize,
    borderRadius: iconSize * 0.22,
  };
  const blankIcon = (
    <View style={[styles.blankIcon, iconStyle, {backgroundColor: inkColor}]} />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${theme.name} icon`}
      style={[styles.wallpaper, wallpaperStyle]}>
      {blankIcon}
      <View style={styles.app}>
        <View style={[styles.shadow, iconStyle]}>
          <AppIconArt iconId={iconId} size={iconSize} />
        </View>
        <Text
          allowFontScaling={false}
          style={[TYPOGRAPHY.captionBold, {color: inkColor}]}>
          Squeaky
        </Text>
      </View>
      {blankIcon}
    </View>
  );
});

const styles = StyleSheet.create({
  wallpaper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  app: {alignItems: 'center', gap: SPACING.sm},
  shadow: {boxShadow: '0 5px 14px rgba(0, 0, 0, 0.22)'},
  blankIcon: {
    marginBottom: TYPOGRAPHY.captionBold.lineHeight + SPACING.sm,
    opacity: 0.09,
    transform: [{scale: 0.68}],
  },
});
