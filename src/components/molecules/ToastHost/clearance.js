import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

const useClearanceStore = create(() => ({ height: 0 }));

/** Keeps toasts `height` dp above the bottom safe area while the calling screen is focused. */
export function useSetToastClearance(height) {
  useFocusEffect(
    useCallback(() => {
      useClearanceStore.setState({ height });
    }, [height]),
  );
}

export function useToastClearance() {
  return useClearanceStore((state) => state.height);
}
