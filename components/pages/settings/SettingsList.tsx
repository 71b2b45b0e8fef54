import { canManage } from '@weftwatch/domain/permissions';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { RowContentProps } from '@/components/common/RowContent';
import { Tag } from '@/components/common/Tag';
import { Fetched, type Query } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { tones } from '@/constants/theme';
import { usePermission } from '@/services/redux/hooks';

interface SettingsRow extends RowContentProps {
  /** "Retired", "Revoked" or the like, on an entry that is out of use. */
  outOfUse?: string | false;
}

interface SettingsListProps<Item> {
  title: string;
  icon: IconName;
  addLabel: string;
  empty: { title: string; message: string };
  query: Query<Item[]>;
  describe: (item: Item) => SettingsRow;
  /** Shown to a manager below the list, such as one-tap starters. */
  renderExtra?: (items: Item[]) => ReactNode;
  /** For entries that have a screen of their own, which supervisors may open too. */
  onOpen?: (item: Item) => void;
  /** The sheet that edits an entry or, given none, adds one. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactNode;
}

/** One of the factory's lists. Managers add to it and edit it; supervisors read it. */
export const SettingsList = <Item extends { id: string }>({
  title,
  icon,
  addLabel,
  empty,
  query,
  describe,
  renderExtra,
  onOpen,
  renderSheet,
}: SettingsListProps<Item>) => {
  const isManager = usePermission(canManage);
  const [editing, setEditing] = useState<{ item?: Item } | null>(null);

  const open = onOpen ?? (isManager ? (item: Item) => setEditing({ item }) : undefined);

  const renderRow = (item: Item) => {
    const { outOfUse, ...row } = describe(item);
    return (
      <ListRow
        icon={icon}
        {...row}
        {...(outOfUse && {
          iconTone: tones.neutral,
          right: <Tag label={outOfUse} tone={tones.neutral} />,
        })}
        onPress={open && (() => open(item))}
      />
    );
  };

  return (
    <LiveScreen
      title={title}
      scroll={false}
      footer={isManager && <Button label={addLabel} icon="plus" onPress={() => setEditing({})} />}
    >
      <Fetched query={query}>
        {(items) => (
          <GroupedList
            items={partition(items, (item) => !describe(item).outOfUse).flat()}
            keyOf={({ id }) => id}
            renderRow={renderRow}
            empty={<EmptyState icon={icon} {...empty} />}
            footer={isManager && renderExtra?.(items)}
            onRefresh={query.refetch}
          />
        )}
      </Fetched>
      {editing && renderSheet(editing.item, () => setEditing(null))}
    </LiveScreen>
  );
};
