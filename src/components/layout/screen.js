import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/tokens';
import {useWindowLayout} from './use_window_layout';

/** With large text, a fixed footer would cover most of a shorter window. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 350;

/** Returns padding that centers a screen's content and clears the safe area. */
export function useContentPadding() {
  const {width} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    paddingTop: SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingHorizontal: Math.max(
      (width - MAX_CONTENT_WIDTH) / 2,
      Math.max(insets.left, insets.right) + SPACING.lg,
    ),
  };
}

/** The scrolling body of a screen, above an optional footer. */
export function Screen({footer, children}) {
  const padding = useContentPadding();
  const isFooterFixed =
    useWindowLayout().scaledHeight >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  return (
    <View style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        {children}
        {footer && !isFooterFixed && (
          <View style={styles.footer}>{footer}</View>
        )}
      </ScrollView>
      {footer && isFooterFixed && (
        <View style={[styles.footer, padding]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.section},
  footer: {gap: SPACING.sm},
});
