import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useOpenPlus} from '../../components/plus/use_open_plus';
import {
  confirmAction,
  hideDialogs,
  showNoteEditor,
  suspendNoteEditor,
} from '../../components/sheets/prompts';
import {useStore} from '../../components/store_context';

function confirmDiscard() {
  return confirmAction({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Shows the editor sheet while the editor store is open and the pager is in front. */
export function useNoteEditor() {
  const {editor} = useStore();
  const navigation = useNavigation();
  const openPlus = useOpenPlus(() => navigation.popTo('BoardPager'));
  const isVisible = useIsFocused() && editor.isOpen;
  const [reopenCount, setReopenCount] = useState(0);

  async function presentEditor() {
    await hideDialogs();
    const result = await showNoteEditor();
    // Until closeEditor is called, the sheet returns with the pager.
    if (result?.isSuspended) {
      return;
    }
    if (result?.needsPlus) {
      openPlus();
    } else if (editor.hasUnsavedText && !(await confirmDiscard())) {
      setReopenCount(count => count + 1);
    } else {
      editor.closeEditor();
    }
  }

  const onVisible = useEffectEvent(presentEditor);
  useEffect(() => {
    if (isVisible) {
      onVisible();
    } else {
      suspendNoteEditor();
    }
  }, [isVisible, reopenCount]);
}
