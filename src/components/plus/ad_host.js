import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  getSheetStack,
  registerSheet,
  SheetManager,
} from 'react-native-actions-sheet';
import {useStore} from '../store_context';
import {PlusAdSheet} from './plus_ad_sheet';

const SHEET_ID = 'plus-ad';

registerSheet(SHEET_ID, PlusAdSheet);

function showAdSheet(payload) {
  SheetManager.show(SHEET_ID, {payload, context: 'global'});
}

/** Allows an ad only over an uncovered board, and draws the AdSlot's card. */
export function AdHost() {
  const {ads, services} = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    ads.setHost({
      canShowAd: () =>
        navigation.getCurrentRoute().name === 'BoardPager' &&
        getSheetStack().length === 0,
    });
    return () => ads.setHost(null);
  }, [ads, navigation]);

  useEffect(() => services.adSlot.subscribe(showAdSheet), [services]);

  return null;
}
