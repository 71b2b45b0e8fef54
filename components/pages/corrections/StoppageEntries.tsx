import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { localName } from '@/locales';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useNow, usePermission } from '@/services/redux/hooks';
import { describeLength, joinFacts } from '@/utils/words';

import { CorrectFloorStopSheet } from '../powerCuts/CorrectFloorStopSheet';
import { describeRepair } from '../repairs/repairWords';
import { ReasonSheet } from '../stoppages/ReasonSheet';
import { useStoppagesInfiniteQuery } from '../stoppages/services/api';
import { StartStoppageSheet } from '../stoppages/StartStoppageSheet';
import { kindLook } from '../stopReasons/kinds';
import { correctIn, RecordList, voidBy, type Correction } from './RecordList';

interface StoppageEntriesProps {
  loom: LoomView;
  kind?: 'breakdown';
}

export const StoppageEntries = ({ loom, kind }: StoppageEntriesProps) => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const { canExplain } = useAccess();
  const isSupervisor = usePermission(canSupervise);
  const now = useNow();

  const onAllLooms = (id: string): Correction[] => [
    {
      label: t('entries.correctAll'),
      render: ({ onClose }) => <CorrectFloorStopSheet id={id} onClose={onClose} />,
    },
    voidBy({ kind: 'voidFloorStop', loomId: null, targetId: id }, t('entries.voidAll')),
  ];

  const correctionsOf = (stoppage: Stoppage): Correction[] => {
    const giveReason: Correction = {
      label: t(stoppage.reasonId ? 'stoppages.changeReason' : 'stoppages.giveReason'),
      render: (sheet) => <ReasonSheet {...sheet} stoppage={stoppage} />,
    };
    if (!isSupervisor) return canExplain(stoppage) ? [giveReason] : [];
    return [
      correctIn((onClose) => (
        <StartStoppageSheet loom={loom} original={stoppage} onClose={onClose} />
      )),
      giveReason,
      voidBy({ kind: 'voidStoppage', loomId: loom.id, targetId: stoppage.id }),
      ...(stoppage.floorStopId ? onAllLooms(stoppage.floorStopId) : []),
    ];
  };

  return (
    <RecordList
      query={useStoppagesInfiniteQuery({ loomId: loom.id, kind })}
      describe={(stoppage) => ({
        ...kindLook(stoppage.kind),
        title: stoppage.reasonLabel ? localName(stoppage.reasonLabel) : t('stoppages.unassigned'),
        subtitle: joinFacts(
          periodOf(stoppage),
          stoppage.note,
          describeRepair(stoppage),
          stoppage.endGuessed && t('entries.endGuessed'),
          stoppage.covered && t('entries.covered'),
        ),
        value: describeLength(stoppage, now),
      })}
      correctionsOf={correctionsOf}
      empty={
        <EmptyState
          icon="check-all"
          title={t(kind ? 'repairs.none' : 'entries.noStoppages')}
          message={t('entries.noStoppagesHint')}
        />
      }
    />
  );
};
