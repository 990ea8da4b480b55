import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './ConfirmProvider';

/**
 * Asks before the screen is left while `hasChanges` is true.
 *
 * @returns {() => void} `goBackAfterSave`, which leaves the screen without asking.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you typed here hasn’t been saved.',
        confirmLabel: 'Yes, discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSavedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
