import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { isStopped } from '@/components/pages/floor/useLoomWords';
import { useQuickWrite } from '@/components/pages/outbox/useQueueWrite';
import { localName } from '@/locales';
import type { OpenFloorStop } from '@/services/floor/floorStops';
import { useStopReason } from '@/services/floor/hooks';
import { selectFloorStops, selectLoom } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

const FloorStopNotice = ({ stop }: { stop: OpenFloorStop }) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const write = useQuickWrite();
  const reasonWith = useStopReason();
  const reason = reasonWith(stop.reasonId);
  const count = useAppSelector(
    (state) =>
      stop.openLoomIds.flatMap((id) => selectLoom(state, id) ?? []).filter(isStopped).length,
  );
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="power-plug-off-outline"
      title={joinFacts(reason && localName(reason.label), stop.hall)}
      message={joinFacts(
        t('powerCuts.stopped', { count }),
        t('stoppages.since', { time: whenOf(stop.startAt) }),
      )}
      action={{
        label: t('powerCuts.resume'),
        onPress: () => write({ kind: 'resumeFloor', loomId: null, targetId: stop.id, body: {} }),
      }}
    />
  );
};

/** Each stop of a hall or the floor that still holds looms, with the one action that ends it. */
export const FloorStopNotices = () =>
  useAppSelector(selectFloorStops).map((stop) => <FloorStopNotice key={stop.id} stop={stop} />);
