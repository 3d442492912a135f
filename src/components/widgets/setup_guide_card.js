import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Row} from '../cells/row';
import {AppText} from '../controls/app_text';
import {Card} from '../layout/card';

export function SetupGuideCard({guide}) {
  const {icon, title, summary, steps} = guide;
  return (
    <Card>
      <Row icon={icon} iconTone="accent" title={title} subtitle={summary} />
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} accessible role="listitem" style={styles.step}>
            <AppText
              variant="label"
              tone="accent"
              align="center"
              style={styles.number}>
              {index + 1}
            </AppText>
            <AppText variant="callout" style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SPACING.md, padding: SPACING.lg},
  step: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md},
  number: {minWidth: 22},
  text: {flex: 1},
});
