import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {SWEEP_DURATION_MS} from '../../stores/Eraser';
import {EraserArt} from '../artwork/eraser_art';
import {NoteText} from './note_text';

const ERASER_WIDTH = 84;
const SWEEP_TIMING = {
  duration: SWEEP_DURATION_MS,
  easing: Easing.in(Easing.quad),
};

/** A note that disappears behind the eraser as it sweeps from left to right. */
export function WipedNoteRow({note, look}) {
  const {width} = useWindowDimensions();
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withTiming(width + ERASER_WIDTH, SWEEP_TIMING));
  }, [offset, width]);

  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const textStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -offset.get()}],
  }));
  return (
    <Animated.View aria-hidden style={clipStyle}>
      <View style={styles.clip}>
        <Animated.View style={textStyle}>
          <NoteText note={note} look={look} />
        </Animated.View>
      </View>
      <View style={styles.eraser}>
        <EraserArt markerSet={look.markerSet} width={ERASER_WIDTH} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  eraser: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -ERASER_WIDTH / 2,
    justifyContent: 'center',
    transform: [{rotate: '-10deg'}],
  },
});
