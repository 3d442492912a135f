import {getErrorMessage} from '../../stores/sharing/error_messages';

/** Returns the texts of stopping sharing as board's owner, or leaving as a member. */
export function getEndingTexts({sharing}, {name, membership}) {
  if (membership.role === 'member') {
    return {
      actionLabel: 'Leave board',
      confirmLabel: 'Leave',
      title: `Leave “${name}”?`,
      message:
        'It disappears from your devices and stays for the others. You need an invitation to come back.',
      resultMessage: `You left “${name}”`,
    };
  }
  return {
    actionLabel: 'Stop sharing',
    confirmLabel: 'Make it private',
    title: `Stop sharing “${name}”?`,
    message: sharing.members.isAccessLost(membership)
      ? 'The others keep their board, because this device can’t reach it. You keep a private copy.'
      : 'Everyone else loses the board. You keep a private copy.',
    resultMessage: `“${name}” is private again`,
  };
}

/** Ends the membership, shows the result, and resolves to whether it succeeded. */
export async function endMembership(
  {services, sharing},
  boardId,
  {resultMessage},
) {
  try {
    await sharing.members.endMembership(boardId);
    services.toast.showMessage(resultMessage);
    return true;
  } catch (error) {
    services.toast.showMessage(getErrorMessage(error));
    return false;
  }
}
