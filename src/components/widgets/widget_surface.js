import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CATALOG, resolveLook} from '../../theme/catalog';
import {SPACING} from '../../theme/tokens';
import {BoardSurface} from '../artwork/board_surface';

const WIDGET_DIMENSIONS = {
  small: {width: 170, height: 170},
  medium: {width: 364, height: 170},
  large: {width: 364, height: 382},
};

/** Returns the scale, at most 1, at which the widest widget fits the window. */
function useWidgetScale() {
  const availableWidth = useWindowDimensions().width - 2 * SPACING.lg;
  return Math.min(availableWidth / WIDGET_DIMENSIONS.medium.width, 1);
}

/** The framed board behind a widget. Without a look it draws the default. */
export function WidgetSurface({look = {}, size, children}) {
  const {surfaceColor, frameId, patternId} = look;
  const boardLook = useMemo(() => {
    // A snapshot has no theme id, but each theme has its own surface color.
    const theme = CATALOG.theme.find(
      item => item.surfaceColor === surfaceColor,
    );
    return resolveLook({themeId: theme?.id, frameId, patternId});
  }, [surfaceColor, frameId, patternId]);
  const scale = useWidgetScale();
  const {width, height} = WIDGET_DIMENSIONS[size];

  return (
    <View
      testID={`widget-${size}`}
      style={[styles.bounds, {width: width * scale, height: height * scale}]}>
      <View style={{transform: [{scale}]}}>
        <BoardSurface
          look={boardLook}
          frameWidth={6}
          cornerRadius={22}
          style={WIDGET_DIMENSIONS[size]}>
          {children}
        </BoardSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {alignItems: 'center', justifyContent: 'center'},
});
