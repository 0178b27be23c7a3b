import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForeground } from '@device/foreground';
import { onReconnect } from '@stores/session';

/** Calls `refetch` when the screen comes into view and, while it is in view, on foreground and reconnect. */
export const useRefetch = (refetch) =>
  useFocusEffect(
    useCallback(() => {
      refetch();
      const stops = [onForeground(refetch), onReconnect(refetch)];
      return () => stops.forEach((stop) => stop());
    }, [refetch]),
  );

/** A server store's state, kept fresh while the screen is in view. */
export const useFresh = (useStore) => {
  useRefetch(useStore.refresh);
  return useStore();
};
