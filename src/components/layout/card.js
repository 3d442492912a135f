import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {Separator} from './separator';

/** A group of rows, with an optional title above and footnote below. */
export function Card({title, footnote, style, children}) {
  const colors = useColors();
  return (
    <View style={[styles.section, style]}>
      {title && (
        <AppText
          role="heading"
          variant="captionBold"
          tone="secondaryText"
          style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.top, styles.bottom, {backgroundColor: colors.card}]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" tone="secondaryText" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** One row of a virtualized list whose rows together look like a Card. */
export function CardSlice({isFirst, isLast, children}) {
  const colors = useColors();
  return (
    <View
      style={[
        isFirst && styles.top,
        isLast && styles.bottom,
        {backgroundColor: colors.card},
      ]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  caption: {paddingHorizontal: SPACING.sm},
  top: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  bottom: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
