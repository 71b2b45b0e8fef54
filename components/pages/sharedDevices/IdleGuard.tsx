import { MINUTE } from '@weftwatch/domain/time';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

const LONGEST_IDLE = 3 * MINUTE;

interface IdleGuardProps {
  children: ReactNode;
}

/** On a shared device, goes back to the names when nobody has touched it for a few minutes. */
export const IdleGuard = ({ children }: IdleGuardProps) => {
  const { device, clock } = useRuntime();
  const now = useAppSelector((state) =>
    state.crew && state.account.member ? state.clock.now : null,
  );
  const touchedAt = useRef<number | null>(null);

  // By the clock, not by a timer, which would not run while the device sleeps.
  useEffect(() => {
    touchedAt.current = now === null ? null : (touchedAt.current ?? clock.now());
    if (now !== null && touchedAt.current !== null && now - touchedAt.current >= LONGEST_IDLE)
      void device.switchOut();
  }, [now, device, clock]);

  const noteTouch = () => {
    if (now !== null) touchedAt.current = clock.now();
    return false;
  };

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
