import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../../src/theme/tokens';
import {HostedWidget} from './hosted_widget';
import {Shortcuts} from './shortcuts';
import {Wallpaper} from './wallpaper';

/** A stand-in Home Screen. It has no store: widgetFiles is all that it shares. */
export function HomeScreen({widgetFiles, onOpenLink}) {
  const widgetProps = {widgetFiles, onOpenLink};
  return (
    <View style={styles.screen}>
      <Wallpaper />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.column}>
          <View style={styles.row}>
            <HostedWidget size="small" {...widgetProps} />
            <Shortcuts onOpenLink={onOpenLink} />
          </View>
          <HostedWidget size="medium" {...widgetProps} />
        </View>
        <HostedWidget size="large" {...widgetProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  // With this gap, two widgets and their captions are as tall as a large one.
  column: {gap: 14},
  row: {flexDirection: 'row', gap: SPACING.lg},
});
