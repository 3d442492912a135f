import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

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
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={styles.row}>
      {Icon && <Icon size={22} color={colors[iconTone]} />}
      {leading}
      <View style={styles.text}>
        <AppText tone={tone}>{title}</AppText>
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
  text: {flex: 1, paddingVertical: SPACING.md},
  value: {maxWidth: '35%'},
});
