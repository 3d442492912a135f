import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/use_colors';
import {Row} from '../cells/row';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {
  confirmEnding,
  endMembership,
  getEndingTexts,
} from './membership_ending';

/** "Stop sharing" for the owner, and "Leave board" for a member. */
export const EndMembershipCard = observer(function EndMembershipCard({record}) {
  const store = useStore();
  const colors = useColors();
  const [isBusy, setIsBusy] = useState(false);
  const texts = getEndingTexts(store, record);

  async function confirmAndEnd() {
    if (await confirmEnding(texts)) {
      setIsBusy(true);
      await endMembership(store, record.id, texts);
      setIsBusy(false);
    }
  }

  return (
    <Card>
      <Row
        title={texts.actionLabel}
        tone="destructive"
        disabled={isBusy || !store.device.isOnline}
        onPress={confirmAndEnd}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.destructive} />}
      </Row>
    </Card>
  );
});
