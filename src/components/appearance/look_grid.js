import {observer} from 'mobx-react-lite';
import {useCallback, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {CATALOG} from '../../theme/catalog';
import {SPACING} from '../../theme/tokens';
import {useStore} from '../store_context';
import {LookTile, TILE_INSET} from './look_tile';

function getColumnCount(width, fontScale) {
  const widthInTextUnits = width / fontScale;
  if (widthInTextUnits < 260) {
    return 2;
  }
  return widthInTextUnits < 440 ? 3 : 4;
}

/** The tiles of one kind, scrolled to the selected one. Their artwork spans width. */
export const LookGrid = observer(function LookGrid({kind, label, width}) {
  const {appearance} = useStore();
  const {fontScale} = useWindowDimensions();
  const scrollRef = useRef(null);
  const selectedId = appearance.getSelectedId(kind);
  const [initialId] = useState(selectedId);
  const tileWidth = Math.floor(
    (width + 2 * TILE_INSET) / getColumnCount(width, fontScale),
  );
  // Theme tiles have their own surfaces, and must not render for another theme.
  const themeId = kind === 'theme' ? null : appearance.getSelectedId('theme');

  const scrollToTile = useCallback(({nativeEvent: {layout}}) => {
    const previousRowY = layout.y - layout.height - 2 * SPACING.xs;
    scrollRef.current?.scrollTo({
      y: Math.max(previousRowY, 0),
      animated: false,
    });
  }, []);

  return (
    <ScrollView ref={scrollRef} style={styles.scroll}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {CATALOG[kind].map(item => (
          <LookTile
            key={item.id}
            kind={kind}
            item={item}
            themeId={themeId}
            width={tileWidth}
            isSelected={item.id === selectedId}
            isLocked={appearance.isItemLocked(kind, item.id)}
            onSelect={appearance.selectItem}
            onLayout={item.id === initialId ? scrollToTile : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The overhang keeps the rings and shadows of the outer tiles from being clipped.
  scroll: {flex: 1, marginTop: SPACING.xs, marginHorizontal: -SPACING.lg},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg - TILE_INSET,
    paddingVertical: SPACING.xs,
  },
});
