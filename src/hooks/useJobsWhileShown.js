import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useJobsStore } from '@stores/jobs';

/** The jobs store, followed only while the screen is in view, so a tap on site does not redraw hidden lists. */
export const useJobsWhileShown = () => {
  const navigation = useNavigation();
  const shown = useRef(null);

  const subscribe = useCallback(
    (onChange) => {
      const stops = [useJobsStore.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    if (shown.current === null || navigation.isFocused()) shown.current = useJobsStore.getState();
    return shown.current;
  });
};
