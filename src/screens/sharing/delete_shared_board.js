import {
  endMembership,
  getEndingTexts,
} from '../../components/sharing/membership_ending';
import {confirmAction} from '../../components/sheets/prompts';

function getDeletionTexts(store, record) {
  const texts = getEndingTexts(store, record);
  if (record.membership.role === 'member') {
    return texts;
  }
  return {
    confirmLabel: 'Stop sharing and delete',
    title: `Delete “${record.name}”?`,
    message: `${texts.message} It goes to Recently Erased.`,
    resultMessage: `“${record.name}” is in Recently Erased`,
  };
}

/** After confirmation, the owner stops sharing and erases the copy; a member leaves. */
export async function deleteSharedBoard(store, {record}) {
  const texts = getDeletionTexts(store, record);
  const hasEnded =
    (await confirmAction({...texts, isDestructive: true})) &&
    (await endMembership(store, record.id, texts));
  const privateCopy = hasEnded && store.boards.getLiveBoard(record.id);
  if (privateCopy) {
    store.boards.eraseBoard(privateCopy);
  }
}
