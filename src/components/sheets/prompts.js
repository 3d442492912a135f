import {getSheetStack, SheetManager} from 'react-native-actions-sheet';
import {MAX_BOARD_NAME_LENGTH} from '../../utils/limits';
import {getNameError} from '../../utils/text';

/** Each function shows a sheet and resolves to undefined if it is dismissed. */

const resolversBySheetId = new Map();

/**
 * The library answers every unanswered request for a sheet id at once, including
 * those of sheets that were unmounted. Only the latest request may resolve.
 */
function showSheet(sheetId, payload) {
  return new Promise(resolve => {
    resolversBySheetId.set(sheetId, resolve);
    SheetManager.show(sheetId, {
      payload,
      context: 'global',
      onClose: result => resolversBySheetId.get(sheetId)(result),
    });
  });
}

/** Takes {title, message, confirmLabel, cancelLabel, isDestructive}; resolves to true. */
export function confirmAction(options) {
  return showSheet('confirm', options);
}

/** Takes {title, items}, each item an id with Row props; resolves to the chosen id. */
export function chooseMenuItem(options) {
  return showSheet('menu', options);
}

/**
 * Takes {title, message, label, initialText, submitLabel, getError, inputProps};
 * resolves to the normalized text, once getError(text) returns null for it.
 */
export function promptText(options) {
  return showSheet('prompt', options);
}

export function promptBoardName({title, initialText}) {
  return promptText({
    title,
    initialText,
    label: 'Board name',
    getError: name => getNameError(name, MAX_BOARD_NAME_LENGTH),
  });
}

/** Resolves to {needsPlus: true} if the user chose a locked color. */
export function showNoteEditor() {
  return showSheet('note-editor');
}

/** Closes the note editor if it is open; showNoteEditor resolves to {isSuspended: true}. */
export function suspendNoteEditor() {
  if (getSheetStack().some(({id}) => id === 'note-editor')) {
    SheetManager.hide('note-editor', {
      payload: {isSuspended: true},
      context: 'global',
    });
  }
}

/** Takes {price}. */
export function showPlusAd(options) {
  return showSheet('plus-ad', options);
}

export function isSheetOpen() {
  return getSheetStack().length > 0;
}

/** Dismisses every sheet but the note editor, and resolves once they are gone. */
export function hideDialogs() {
  const dialogs = getSheetStack().filter(({id}) => id !== 'note-editor');
  return Promise.all(
    dialogs.map(({id, context}) => SheetManager.hide(id, {context})),
  );
}

/**
 * Clears the library's list of open sheets, which outlives the React tree when
 * Android destroys the activity and keeps JavaScript running.
 */
export function resetSheetStack() {
  getSheetStack().forEach(({id, context}) => SheetManager.remove(id, context));
}
