import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardSheet } from '@/components/common/DiscardSheet';

interface LeaveGuardProps {
  isDirty: boolean;
}

/** Asks before its screen is left with something chosen and not saved. */
export const LeaveGuard = ({ isDirty }: LeaveGuardProps) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};
