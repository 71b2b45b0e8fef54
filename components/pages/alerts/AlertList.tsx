import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { useMemo, useState, type ComponentProps } from 'react';

import { GroupedList } from '@/components/common/GroupedList';

import { AlertGroupSheet } from './AlertGroupSheet';
import { AlertRow } from './AlertRow';
import { groupAlerts } from './groupAlerts';

interface AlertListProps extends Pick<
  ComponentProps<typeof GroupedList>,
  'empty' | 'footer' | 'loadingMore' | 'onEndReached' | 'onRefresh'
> {
  alerts: readonly Alert[];
}

export const AlertList = ({ alerts, ...list }: AlertListProps) => {
  const groups = useMemo(() => groupAlerts(alerts), [alerts]);
  const [openId, setOpenId] = useState<string>();
  const opened = groups.find(({ id }) => id === openId);

  return (
    <>
      <GroupedList
        {...list}
        items={groups}
        keyOf={({ id }) => id}
        renderRow={(group) => <AlertRow group={group} onOpenGroup={() => setOpenId(group.id)} />}
      />
      {opened && <AlertGroupSheet group={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
};
