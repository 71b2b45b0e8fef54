import type { Member } from '@weftwatch/domain/contracts/members';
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
  /** Who may add and edit. Managers, unless given. */
  mayEdit?: (member: Member) => boolean;
  /** Which entries open their sheet. By default, all of them for those who may edit. */
  mayOpen?: (item: Item) => boolean;
  /** Shown above the list. */
  header?: ReactNode;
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
  mayEdit = canManage,
  mayOpen,
  header,
  renderExtra,
  onOpen,
  renderSheet,
}: SettingsListProps<Item>) => {
  const isEditor = usePermission(mayEdit);
  const [editing, setEditing] = useState<{ item?: Item } | null>(null);

  const open = onOpen ?? ((item: Item) => setEditing({ item }));
  const opens = mayOpen ?? (() => isEditor || onOpen !== undefined);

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
        onPress={opens(item) ? () => open(item) : undefined}
      />
    );
  };

  return (
    <LiveScreen
      title={title}
      scroll={false}
      footer={isEditor && <Button label={addLabel} icon="plus" onPress={() => setEditing({})} />}
    >
      <Fetched query={query}>
        {(items) => (
          <GroupedList
            items={partition(items, (item) => !describe(item).outOfUse).flat()}
            keyOf={({ id }) => id}
            renderRow={renderRow}
            empty={<EmptyState icon={icon} {...empty} />}
            header={header}
            footer={isEditor && renderExtra?.(items)}
            onRefresh={query.refetch}
          />
        )}
      </Fetched>
      {editing && renderSheet(editing.item, () => setEditing(null))}
    </LiveScreen>
  );
};
