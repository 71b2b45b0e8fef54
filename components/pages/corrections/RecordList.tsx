import type { Audit } from '@weftwatch/domain/contracts/corrections';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import type { RowContentProps } from '@/components/common/RowContent';
import { Sheet } from '@/components/common/Sheet';
import { PagedList, type PagedQuery } from '@/components/layout/PagedList';
import { i18n } from '@/locales';
import { joinFacts } from '@/utils/words';

import { EntryRow } from './EntryRow';
import { VoidSheet, type Voiding } from './VoidSheet';

/** One thing that can be done with a record, in a sheet of its own. */
export interface Correction {
  label: string;
  isDestructive?: boolean;
  render: (sheet: { subtitle: string; onClose: () => void }) => ReactNode;
}

export const correctIn = (render: (onClose: () => void) => ReactNode): Correction => ({
  label: i18n.t('entries.correct'),
  render: ({ onClose }) => render(onClose),
});

export const voidBy = (voiding: Voiding, label: string = i18n.t('entries.void')): Correction => ({
  label,
  isDestructive: true,
  render: (sheet) => <VoidSheet {...sheet} voiding={voiding} />,
});

interface RecordListProps<Item> {
  query: PagedQuery<Item>;
  describe: (record: Item) => RowContentProps;
  correctionsOf: (record: Item) => Correction[];
  empty: ReactElement;
}

/** A loom's records of one kind. Tapping one offers what its reader may do with it. */
export const RecordList = <Item extends Audit & { id: string }>({
  query,
  describe,
  correctionsOf,
  empty,
}: RecordListProps<Item>) => {
  const [open, setOpen] = useState<{ record: Item; label?: string } | null>(null);
  const onClose = () => setOpen(null);

  const renderSheet = (record: Item, chosenLabel?: string) => {
    const { title, subtitle } = describe(record);
    const corrections = correctionsOf(record);
    const chosen = corrections.find(
      ({ label }) => label === chosenLabel || corrections.length === 1,
    );
    if (chosen) return chosen.render({ subtitle: joinFacts(title, subtitle), onClose });

    return (
      <Sheet title={title} subtitle={subtitle} onClose={onClose}>
        {corrections.map(({ label, isDestructive }) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'caution' : 'secondary'}
            onPress={() => setOpen({ record, label })}
          />
        ))}
      </Sheet>
    );
  };

  return (
    <>
      <PagedList
        query={query}
        renderRow={(record) => (
          <EntryRow
            {...describe(record)}
            record={record}
            onPress={correctionsOf(record).length > 0 ? () => setOpen({ record }) : undefined}
          />
        )}
        empty={empty}
      />
      {open && renderSheet(open.record, open.label)}
    </>
  );
};
