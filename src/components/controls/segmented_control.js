import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from './app_text';
import {Touchable} from './touchable';

/** The largest font scale at which five tabs fit in one row on the smallest phone. */
const MAX_FONT_SCALE = 1.2;

/** Tabs for options of the form {id, label}. */
export function SegmentedControl({options, selectedId, onSelect}) {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.isDark ? colors.background : colors.card,
  };
  return (
    <View role="tablist" style={[styles.track, {backgroundColor: colors.fill}]}>
      {options.map(({id, label}) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.segment, id === selectedId && selectedStyle]}>
          <AppText
            variant="captionBold"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            tone={id === selectedId ? 'text' : 'secondaryText'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADII.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 2,
  },
});
