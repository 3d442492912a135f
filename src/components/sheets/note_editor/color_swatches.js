import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {CATALOG, getMarkerColor} from '../../../theme/catalog';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../../theme/tokens';
import {useColors} from '../../../theme/use_colors';
import {Touchable} from '../../controls/touchable';
import {useStore} from '../../store_context';
import {OptionStrip} from './option_strip';

export const ColorSwatches = observer(function ColorSwatches({onSelect}) {
  const {editor} = useStore();
  const colors = useColors();
  return (
    <OptionStrip label="Marker color" contentStyle={styles.swatches}>
      {CATALOG.color.map(({id, name}) => {
        const color = getMarkerColor(id, colors.isDark);
        const isSelected = id === editor.colorId;
        const isLocked = editor.isColorLocked(id);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={isLocked ? `${name}, needs Plus` : name}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.ring, isSelected && {borderColor: color}]}>
            <View style={[styles.swatch, {backgroundColor: color}]}>
              {isSelected && (
                <Check size={18} strokeWidth={3} color={colors.onAccent} />
              )}
              {isLocked && <Lock size={15} color={colors.onAccent} />}
            </View>
          </Touchable>
        );
      })}
    </OptionStrip>
  );
});

const styles = StyleSheet.create({
  swatches: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
