import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { ListRow } from '@/components/common/ListRow';
import { tones } from '@/constants/theme';
import { describeError } from '@/services/api/describeError';
import { selectQueue } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import type { QueuedWrite } from '@/services/outbox/writes';
import { useAppSelector } from '@/services/redux/hooks';

import { describeWrite } from './describeWrite';

interface QueueListProps {
  onOpen: (write: QueuedWrite) => void;
}

const QueueRow = ({ write, onOpen }: QueueListProps & { write: QueuedWrite }) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const title = useAppSelector((state) => describeWrite(state, write));
  const isHeld = useAppSelector((state) => selectQueue(state).stuck.includes(write));
  const row = { title, value: whenOf(write.at) };

  return write.refusal ? (
    <ListRow
      {...row}
      icon="alert-circle-outline"
      iconTone={tones.error}
      subtitle={describeError(write.refusal)}
      onPress={() => onOpen(write)}
    />
  ) : (
    <ListRow
      {...row}
      icon="clock-outline"
      iconTone={tones.neutral}
      subtitle={
        isHeld
          ? t('outbox.held')
          : t(write.isUnsent === false ? 'outbox.waitingForAnswer' : 'outbox.waitingToSend')
      }
      onPress={write.isUnsent ? () => onOpen(write) : undefined}
    />
  );
};

/** The refused writes and what they hold back, then those that only wait for a connection. */
export const QueueList = ({ onOpen }: QueueListProps) => {
  const { t } = useTranslation();
  const { stuck, waiting } = useAppSelector(selectQueue);
  return (
    <GroupedList
      items={[...stuck, ...waiting]}
      keyOf={({ id }) => id}
      renderRow={(write) => <QueueRow write={write} onOpen={onOpen} />}
      empty={
        <EmptyState
          icon="cloud-check-outline"
          title={t('outbox.allSent')}
          message={t('outbox.allSentHint')}
        />
      }
    />
  );
};
