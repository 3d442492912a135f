import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, Text, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {UNDO_DURATION_MS} from '../../stores/Eraser';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../../theme/tokens';
import {formatCount} from '../../utils/text';
import {Touchable} from '../controls/touchable';

const COUNTDOWN_TIMING = {duration: UNDO_DURATION_MS, easing: Easing.linear};

/** Offers to undo wipe. It is light on a dark board and dark on a light one. */
export function UndoToast({wipe, look, onUndo}) {
  const colors = look.isDark ? LIGHT_COLORS : DARK_COLORS;
  const message = `${formatCount(wipe.notes.length, 'note')} erased`;
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    remainingRatio.set(1);
    remainingRatio.set(withTiming(0, COUNTDOWN_TIMING));
  }, [message, remainingRatio, wipe]);

  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: remainingRatio.get()}],
  }));
  return (
    <View style={[styles.toast, {backgroundColor: colors.background}]}>
      <Text style={[styles.message, {color: colors.text}]}>{message}</Text>
      <Touchable onPress={onUndo} style={styles.button}>
        <Text style={[TYPOGRAPHY.label, {color: colors.accent}]}>Undo</Text>
      </Touchable>
      <Animated.View
        style={[
          styles.countdown,
          {backgroundColor: colors.accent},
          countdownStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  message: {
    ...TYPOGRAPHY.callout,
    flex: 1,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  button: {
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
  },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
  },
});
