import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {TileArt} from './tile_art';

/** The space around a tile's artwork, which holds the selection ring. */
export const TILE_INSET = 6;

export const LookTile = memo(function LookTile({
  kind,
  item,
  themeId,
  width,
  isSelected,
  isLocked,
  onSelect,
  onLayout,
}) {
  const colors = useColors();
  const tone = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${item.name}, needs Plus` : item.name}
      aria-checked={isSelected}
      onPress={() => onSelect(kind, item.id)}
      onLayout={onLayout}
      style={{width}}>
      <View style={[styles.ring, isSelected && {borderColor: colors.accent}]}>
        <TileArt
          kind={kind}
          id={item.id}
          themeId={themeId}
          width={width - 2 * TILE_INSET}
        />
      </View>
      <View style={styles.caption}>
        {isLocked && <Lock size={13} color={colors[tone]} />}
        <AppText
          variant="captionBold"
          tone={tone}
          align="center"
          style={styles.name}>
          {item.name}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ring: {
    padding: TILE_INSET / 2,
    borderWidth: TILE_INSET / 2,
    borderColor: 'transparent',
    borderRadius: RADII.control + TILE_INSET,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: 2,
  },
  name: {flexShrink: 1},
});
