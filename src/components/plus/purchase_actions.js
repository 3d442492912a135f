import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useLayoutEffect} from 'react';
import {View} from 'react-native';
import {Button} from '../controls/button';
import {useStore} from '../store_context';
import {PurchaseNotice} from './purchase_notice';

const StoreButtons = observer(function StoreButtons() {
  const {device, plus} = useStore();
  const isAwaitingPrice = plus.isPriceLoading && !plus.price;
  const buyTitle = plus.price ? `Buy for ${plus.price}` : 'Buy';

  // A change of connection loads the price again, which also updates the notice.
  useLayoutEffect(() => {
    plus.loadPrice();
  }, [plus, device.isOnline]);

  return (
    <>
      {plus.notice && <PurchaseNotice notice={plus.notice} />}
      <View>
        <Button
          title={isAwaitingPrice ? 'Getting the price…' : buyTitle}
          isBusy={isAwaitingPrice || plus.activeRequest === 'purchase'}
          disabled={plus.isBusy}
          onPress={() => plus.buyPlus()}
        />
        <Button
          title="Restore purchases"
          variant="plain"
          isBusy={plus.activeRequest === 'restore'}
          disabled={plus.isBusy}
          onPress={() => plus.restorePurchases()}
        />
      </View>
    </>
  );
});

/** Buy and Restore purchases, or what replaces them when there is nothing to buy. */
export const PurchaseActions = observer(function PurchaseActions() {
  const {plus, services} = useStore();
  const navigation = useNavigation();
  if (plus.isOwned) {
    return <Button title="Done" onPress={() => navigation.goBack()} />;
  }
  if (!services.billing.isAvailable) {
    return <PurchaseNotice notice="unavailable" />;
  }
  return <StoreButtons />;
});
