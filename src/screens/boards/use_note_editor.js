import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {
  confirmAction,
  hideDialogs,
  showNoteEditor,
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
  const {editor, services} = useStore();
  const isVisible = useIsFocused() && editor.isOpen;

  async function presentEditor() {
    await hideDialogs();
    const result = await showNoteEditor();
    if (result?.needsPlus) {
      services.toast.showMessage('This color needs Plus.');
      await presentEditor();
    } else if (editor.hasUnsavedText && !(await confirmDiscard())) {
      await presentEditor();
    } else {
      editor.closeEditor();
    }
  }

  const onVisible = useEffectEvent(presentEditor);
  useEffect(() => {
    if (isVisible) {
      onVisible();
    }
  }, [isVisible]);
}
