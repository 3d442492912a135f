import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ActionSheet, {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import {MAX_CONTENT_WIDTH, RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {DoubleTapGuard} from '../layout/double_tap_guard';

const BACKDROP_PROPS = {role: 'button', 'aria-label': 'Close'};

export function Sheet(props) {
  const colors = useColors();
  const [isClosing, setIsClosing] = useState(false);
  return (
    <ActionSheet
      {...props}
      onBeforeShow={() => setIsClosing(false)}
      onBeforeClose={() => setIsClosing(true)}
      ExtraOverlayComponent={<DoubleTapGuard key={isClosing} />}
      gestureEnabled
      defaultOverlayOpacity={0.45}
      backdropProps={BACKDROP_PROPS}
      containerStyle={[styles.sheet, {backgroundColor: colors.card}]}
      indicatorStyle={[
        styles.indicator,
        {backgroundColor: colors.secondaryText},
      ]}
    />
  );
}

/**
 * The library's own ScrollView passes simultaneousHandlers to a component of
 * Gesture Handler 3 that ignores it, so the sheet's drag would block scrolling.
 */
export function SheetScrollView(props) {
  const scrollHandlers = useScrollHandlers();
  return <LegacyScrollView {...props} {...scrollHandlers} bounces={false} />;
}

/** A sheet with a title and an optional message above its scrolling content. */
export function DialogSheet({title, message, children}) {
  return (
    <Sheet>
      <SheetScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.dialog}>
        <AppText
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={3}>
          {title}
        </AppText>
        {message && (
          <AppText variant="callout" tone="secondaryText" align="center">
            {message}
          </AppText>
        )}
        {children}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  indicator: {width: 38, height: 5, marginTop: SPACING.sm, opacity: 0.3},
  dialog: {gap: SPACING.md, padding: SPACING.section, paddingTop: SPACING.md},
});
