import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

/** With less width for the text, at font scale 1, value and children wrap below it. */
const MIN_TEXT_WIDTH = 96;

/** A row of a Card. leading and children are drawn before and after the text. */
export function Row({
  icon: Icon,
  leading,
  title,
  subtitle,
  value,
  tone = 'text',
  iconTone = tone,
  hasChevron = false,
  children,
  ...props
}) {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={styles.row}>
      {Icon && <Icon size={22} color={colors[iconTone]} />}
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText tone={tone} align="left">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="callout"
            tone="secondaryText"
            numberOfLines={1}
            style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {children}
      </View>
      {hasChevron && <ChevronRight size={20} color={colors.secondaryText} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs},
  value: {flexShrink: 1},
});
