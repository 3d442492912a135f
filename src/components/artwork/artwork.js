import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {prefixIds} from '../../theme/artwork/svg';

// react-native-svg truncates a numeric size to whole points, which leaves a gap.
const FULL_SIZE = {width: '100%', height: '100%'};

/** Draws the SVG document svg, hidden from screen readers and from touches. */
export const Artwork = memo(function Artwork({svg, width, height}) {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[styles.container, {width, height}]}>
      <SvgXml xml={prefixIds(svg, idPrefix)} override={FULL_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});
