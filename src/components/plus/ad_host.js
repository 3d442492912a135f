import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {isSheetOpen, showPlusAd} from '../sheets/prompts';
import {useStore} from '../store_context';

/** Allows an ad only over an uncovered board, and draws the AdSlot's card. */
export function AdHost() {
  const {ads, services} = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    ads.setHost({
      canShowAd: () =>
        navigation.getCurrentRoute().name === 'BoardPager' && !isSheetOpen(),
    });
    return () => ads.setHost(null);
  }, [ads, navigation]);

  useEffect(() => services.adSlot.subscribe(showPlusAd), [services]);

  return null;
}
