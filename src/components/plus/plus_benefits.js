import AppWindow from 'lucide-react-native/icons/app-window';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Palette from 'lucide-react-native/icons/palette';
import {StyleSheet, View} from 'react-native';
import {CATALOG} from '../../theme/catalog';
import {SPACING} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppText} from '../controls/app_text';
import {Card} from '../layout/card';

function countPlusItems(kind) {
  return CATALOG[kind].filter(item => item.isPlus).length;
}

const BENEFITS = [
  {icon: Palette, title: `${countPlusItems('theme')} more themes`},
  {icon: Grid, title: `${countPlusItems('pattern')} board patterns`},
  {
    icon: Eraser,
    title: `${countPlusItems('markerSet')} eraser and marker sets`,
  },
  {icon: Highlighter, title: `${countPlusItems('color')} marker colors`},
  {icon: AppWindow, title: `${countPlusItems('icon')} app icons`},
  {icon: Ban, title: 'No ads'},
];

export function PlusBenefits({isOwned, isCompact}) {
  const colors = useColors();
  return (
    <Card>
      {BENEFITS.map(({icon: Icon, title}) => (
        <View key={title} style={[styles.row, isCompact && styles.compactRow]}>
          <Icon size={isCompact ? 18 : 22} color={colors.accent} />
          <AppText
            variant={isCompact ? 'callout' : 'body'}
            style={styles.title}>
            {title}
          </AppText>
          {isOwned && <Check size={20} color={colors.accent} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  compactRow: {gap: SPACING.sm, paddingVertical: SPACING.xs},
  title: {flex: 1},
});
