import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Takes over Android's back button. It subscribes once, so the last to mount is asked first. */
export const useBackButton = (onPress: () => void) => {
  const press = useStableCallback(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [press]);
};
