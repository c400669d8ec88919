import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from './use-overlays';

/**
 * Asks before a back button or gesture leaves a form that `hasChanges`.
 * Returns a function to call after saving, which lets the screen close without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const isSavedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: 'Discard what you entered?',
      message: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
