import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog/ConfirmDialog';

interface EditorExit {
  /** Closes the screen without asking. */
  closeEditor: () => void;
  /** Render this in the screen. */
  discardDialog: ReactNode;
}

/** Asks before any way of leaving the screen discards unsaved changes. */
export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const isClosing = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    closeEditor() {
      isClosing.current = true;
      navigation.goBack();
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        title="Leave without saving?"
        message="Your changes here aren’t saved yet."
        cancelLabel="Keep editing"
        confirmLabel="Discard changes"
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => discardChanges(blockedAction)}
      />
    ),
  };
}
