import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { useQuickWrite } from '@/components/pages/outbox/useQueueWrite';
import { CountSheet } from '@/components/pages/production/CountSheet';
import { QualitySheet } from '@/components/pages/quality/QualitySheet';
import { ReasonSheet } from '@/components/pages/stoppages/ReasonSheet';
import { StartStoppageSheet } from '@/components/pages/stoppages/StartStoppageSheet';
import { useLoom } from '@/services/floor/hooks';
import { isSameRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useMember, usePermission } from '@/services/redux/hooks';

import { BeamWalk } from '../beams/BeamWalk';
import { RepairSheet } from '../repairs/RepairSheet';
import { IdleSheet } from './IdleSheet';

const sheets = {
  stop: StartStoppageSheet,
  quality: QualitySheet,
  beam: BeamWalk,
  idle: IdleSheet,
};

type LoomSheet = keyof typeof sheets | 'count';

type Opened = { loomId: string } & (
  | { sheet: LoomSheet }
  | { sheet: 'reason'; stoppageId: string }
  | { sheet: 'repair'; stoppageId: string }
);

export type LoomActions = Partial<
  Record<LoomSheet | 'start' | 'end' | 'reason' | 'take' | 'repair', Required<Action> | false>
>;

/**
 * The actions that the member may take on a loom now, and the sheet that one of them opened.
 * While a screen shows a `pastRun`, a count is for that one.
 */
export const useLoomActions = ({ glove, pastRun }: { glove: boolean; pastRun?: RunName }) => {
  const { t } = useTranslation();
  const { canWrite, canCount, runsToCount, startedStopOn } = useAccess();
  const isSupervisor = usePermission(canSupervise);
  const write = useQuickWrite();
  const isFitter = useMember()?.fitter;
  const [opened, setOpened] = useState<Opened | null>(null);
  const openedLoom = useLoom(opened?.loomId ?? '');

  const actionsFor = (loom: LoomView): LoomActions => {
    const { id: loomId, baseStatus, openStoppageId: stoppageId } = loom;
    const open = (sheet: LoomSheet) => () => setOpened({ loomId, sheet });
    const takesRun =
      !pastRun || isSupervisor || runsToCount(loom).some((run) => isSameRun(run, pastRun));
    const count =
      canCount(loom) &&
      takesRun &&
      ({ icon: 'counter', label: t('production.title'), onPress: open('count') } as const);
    const repairs: LoomActions =
      isFitter && stoppageId && baseStatus === 'breakdown'
        ? {
            take: loom.fitterName === null && {
              icon: 'wrench-outline',
              label: t('repairs.take'),
              onPress: () => write({ kind: 'take', loomId, targetId: stoppageId, body: {} }),
            },
            repair: {
              icon: 'check',
              label: t('repairs.repaired'),
              onPress: () => setOpened({ loomId, sheet: 'repair', stoppageId }),
            },
          }
        : {};
    const end: LoomActions['end'] = stoppageId !== null && {
      icon: 'play',
      label: t('stoppages.end'),
      onPress: () => write({ kind: 'endStoppage', loomId, targetId: stoppageId, body: {} }),
    };
    if (!canWrite(loom)) return { count, ...repairs, end: startedStopOn(loom) && end };

    return {
      count,
      ...repairs,
      stop: (baseStatus === 'running' || loom.isNew) && {
        icon: 'pause',
        label: t('stoppages.start'),
        onPress: open('stop'),
      },
      end,
      reason: stoppageId !== null &&
        loom.openReasonId === null && {
          icon: 'help-circle-outline',
          label: t('stoppages.giveReason'),
          onPress: () => setOpened({ loomId, sheet: 'reason', stoppageId }),
        },
      start: baseStatus === 'idle' && {
        icon: 'play',
        label: t('loom.start'),
        onPress: () => write({ kind: 'status', loomId, body: { status: 'running' } }),
      },
      idle: baseStatus !== 'idle' && {
        icon: 'sleep',
        label: t('loom.setIdle'),
        onPress: open('idle'),
      },
      quality: { icon: 'texture-box', label: t('quality.title'), onPress: open('quality') },
      beam: { icon: 'paper-roll-outline', label: t('beams.load'), onPress: open('beam') },
    };
  };

  const renderSheet = () => {
    if (!opened || !openedLoom) return null;
    const onClose = () => setOpened(null);
    if (opened.sheet === 'reason') {
      const stoppage = { id: opened.stoppageId, loomId: opened.loomId, reasonId: null };
      return <ReasonSheet stoppage={stoppage} subtitle={openedLoom.code} onClose={onClose} />;
    }
    if (opened.sheet === 'repair')
      return (
        <RepairSheet
          loomId={opened.loomId}
          stoppageId={opened.stoppageId}
          subtitle={openedLoom.code}
          onClose={onClose}
        />
      );
    if (opened.sheet === 'count')
      return <CountSheet loom={openedLoom} glove={glove} run={pastRun} onClose={onClose} />;
    const OpenSheet = sheets[opened.sheet];
    return <OpenSheet loom={openedLoom} glove={glove} onClose={onClose} />;
  };

  return { actionsFor, sheet: renderSheet() };
};
