import type { Audit } from '@weftwatch/domain/contracts/corrections';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import type { RowContentProps } from '@/components/common/RowContent';
import { tones } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

interface EntryRowProps extends RowContentProps {
  record: Audit & { id: string };
  onPress?: () => void;
}

/** A record, with who entered it. A voided one stays, struck through. */
export const EntryRow = ({ record, onPress, ...row }: EntryRowProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { enteredBy, late, receivedAt, voided } = record;
  const isChanging = useAppSelector((state) =>
    state.outbox.some(
      ({ targetId, body }) =>
        targetId === record.id || ('replaces' in body && body.replaces === record.id),
    ),
  );
  const trail = joinFacts(
    enteredBy?.name ?? t('entries.gateway'),
    late && t('entries.late', { time: whenOf(receivedAt) }),
    isChanging && t('entries.changeWaiting'),
  );

  const facts = `${row.subtitle}\n${trail}`;

  if (!voided) return <ListRow {...row} subtitle={facts} onPress={onPress} />;
  const who = { name: voided.by.name, time: whenOf(voided.at) };
  const why = voided.replacedBy
    ? t('entries.corrected', who)
    : t('entries.voided', { ...who, note: voided.note });
  return (
    <ListRow {...row} struck icon="cancel" iconTone={tones.neutral} subtitle={`${facts}\n${why}`} />
  );
};
