import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {useWindowLayout} from '../../components/layout/use_window_layout';
import {PlusBenefits} from '../../components/plus/plus_benefits';
import {PlusHeading} from '../../components/plus/plus_heading';
import {PurchaseActions} from '../../components/plus/purchase_actions';
import {useStore} from '../../components/store_context';
import {SPACING} from '../../theme/tokens';

/** The picture and the rows shrink so that the buttons stay in view. */
const LAYOUTS = [
  {minWindowHeight: 1000, maxHeroWidth: 640, isCompact: false},
  {minWindowHeight: 800, maxHeroWidth: 358, isCompact: false},
  {minWindowHeight: 640, maxHeroWidth: 330, isCompact: true},
  {minWindowHeight: 375, maxHeroWidth: 200, isCompact: true},
  {minWindowHeight: 0, maxHeroWidth: 0, isCompact: true},
];

export const PlusScreen = observer(function PlusScreen() {
  const {isOwned, notice} = useStore().plus;
  const {width, scaledHeight, isPhoneLandscape} = useWindowLayout();
  const {paddingHorizontal} = useContentPadding();
  const {maxHeroWidth, isCompact} = LAYOUTS.find(
    layout => scaledHeight >= layout.minWindowHeight,
  );
  const heroWidth = Math.min(maxHeroWidth, width - 2 * paddingHorizontal);
  const message = isOwned
    ? 'Plus is yours. Thank you!'
    : 'Pay once. Yours on all your devices.';
  const benefits = <PlusBenefits isOwned={isOwned} isCompact={isCompact} />;

  if (isPhoneLandscape) {
    return (
      <Screen>
        <View style={styles.columns}>
          <View style={styles.column}>
            <PlusHeading heroWidth={notice ? 0 : heroWidth} message={message} />
            <PurchaseActions />
          </View>
          <View style={styles.column}>{benefits}</View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen footer={<PurchaseActions />}>
      <View style={styles.content}>
        <PlusHeading heroWidth={heroWidth} message={message} />
        {benefits}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.section},
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
  },
  column: {flex: 1, gap: SPACING.sm},
});
