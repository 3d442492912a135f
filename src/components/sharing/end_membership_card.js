import {observer} from 'mobx-react-lite';
import {ActionRow} from '../cells/action_row';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {endMembership, getEndingTexts} from './membership_ending';

/** "Stop sharing" for the owner, and "Leave board" for a member. */
export const EndMembershipCard = observer(function EndMembershipCard({record}) {
  const store = useStore();
  const texts = getEndingTexts(store, record);
  return (
    <Card>
      <ActionRow
        title={texts.actionLabel}
        tone="destructive"
        disabled={!store.device.isOnline}
        confirmation={{...texts, isDestructive: true}}
        onPress={() => endMembership(store, record.id, texts)}
      />
    </Card>
  );
});
