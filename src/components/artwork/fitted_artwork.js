import {StyleSheet, View} from 'react-native';
import {Artwork} from './artwork';
import {useLayoutSize} from './use_layout_size';

/** Covers its parent with the SVG document that buildSvg(size) returns. */
export function FittedArtwork({buildSvg}) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.container}>
      {size && <Artwork svg={buildSvg(size)} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
