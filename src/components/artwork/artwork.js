import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {prefixIds} from '../../theme/artwork/svg';

/** Draws the SVG document svg, hidden from screen readers and from touches. */
export const Artwork = memo(function Artwork({svg, width, height}) {
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.container}>
      <SvgXml xml={prefixIds(svg, idPrefix)} override={{width, height}} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
});
