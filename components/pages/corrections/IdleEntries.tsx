import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { statusIcons } from '@/components/common/icons';
import { statusTones } from '@/constants/theme';
import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow, usePermission } from '@/services/redux/hooks';
import { describeLength } from '@/utils/words';

import { IdleSheet } from '../loomDetail/IdleSheet';
import { correctIn, RecordList, voidBy } from './RecordList';
import { useIdlePeriodsInfiniteQuery } from './services/api';

interface IdleEntriesProps {
  loom: LoomView;
}

export const IdleEntries = ({ loom }: IdleEntriesProps) => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const isSupervisor = usePermission(canSupervise);
  const now = useNow();

  return (
    <RecordList
      query={useIdlePeriodsInfiniteQuery({ loomId: loom.id })}
      describe={(period) => ({
        icon: statusIcons.idle,
        iconTone: statusTones.idle,
        title: t('figures.idle'),
        subtitle: periodOf(period),
        value: describeLength(period, now),
      })}
      correctionsOf={(period) =>
        isSupervisor
          ? [
              correctIn((onClose) => <IdleSheet loom={loom} original={period} onClose={onClose} />),
              voidBy({ kind: 'voidIdle', loomId: loom.id, targetId: period.id }),
            ]
          : []
      }
      empty={
        <EmptyState
          icon={statusIcons.idle}
          title={t('entries.noIdle')}
          message={t('entries.noIdleHint')}
        />
      }
    />
  );
};
