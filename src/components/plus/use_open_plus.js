import {useNavigation} from '@react-navigation/native';
import {when} from 'mobx';
import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from '../store_context';

/**
 * Returns a function that opens the Plus screen. onUnlock runs if Plus becomes
 * owned before the user returns to the calling screen.
 */
export function useOpenPlus(onUnlock) {
  const {plus, services} = useStore();
  const navigation = useNavigation();
  const [isPlusOpen, setIsPlusOpen] = useState(false);

  const handleUnlock = useEffectEvent(() => {
    services.toast.showMessage('Plus is yours. Thank you!');
    onUnlock();
  });

  useEffect(
    () => navigation.addListener('focus', () => setIsPlusOpen(false)),
    [navigation],
  );

  useEffect(() => {
    if (isPlusOpen) {
      return when(
        () => plus.isOwned,
        () => handleUnlock(),
      );
    }
  }, [isPlusOpen, plus]);

  return function openPlus() {
    setIsPlusOpen(true);
    navigation.navigate('Plus');
  };
}
