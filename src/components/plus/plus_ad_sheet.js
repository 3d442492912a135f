import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {SPACING} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {useWindowLayout} from '../layout/use_window_layout';
import {Sheet, SheetScrollView} from '../sheets/sheet';
import {PlusHeading} from './plus_heading';

const HERO_WIDTH = 280;
const MIN_HEIGHT_FOR_HERO = 500;

export function PlusAdSheet({payload: {price}}) {
  const navigation = useNavigation();
  const sheetRef = useSheetRef();
  const {scaledHeight} = useWindowLayout();

  function openPlus() {
    sheetRef.current.hide();
    navigation.navigate('Plus');
  }

  return (
    <Sheet>
      <SheetScrollView contentContainerStyle={styles.content}>
        <AppText variant="captionBold" tone="secondaryText" align="center">
          Ad · at most once a day
        </AppText>
        <PlusHeading
          heroWidth={scaledHeight >= MIN_HEIGHT_FOR_HERO ? HERO_WIDTH : 0}
          message={`Every theme, marker and color, and no more ads. Pay ${price} once.`}
        />
        <View>
          <Button title="See what’s in Plus" onPress={openPlus} />
          <Button
            title="Not now"
            variant="plain"
            onPress={() => sheetRef.current.hide()}
          />
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.sm,
  },
});
