import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A cell for a list that can shrink. FlashList 2.0 throws if a removed cell reports its layout. */
export const ListCell = ({ onLayout, ...viewProps }: ViewProps) => {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return <View {...viewProps} onLayout={(event) => isMounted.current && onLayout?.(event)} />;
};
