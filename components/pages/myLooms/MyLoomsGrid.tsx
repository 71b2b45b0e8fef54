import { useNavigation } from '@react-navigation/native';
import { keyBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Shortcut } from '@/components/common/Shortcut';
import { CardGrid } from '@/components/layout/CardGrid';
import { ShiftStrip } from '@/components/pages/floor/ShiftStrip';
import { useLoomActions } from '@/components/pages/loomDetail/useLoomActions';
import { widths } from '@/constants/theme';
import { localName } from '@/locales';
import { selectLooms } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow, usePlan } from '@/services/redux/hooks';
import { describeMetres } from '@/utils/words';

import { MyLoomCard } from './MyLoomCard';
import { useMyLooms } from './useMyLooms';

export const MyLoomsGrid = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { whenOf } = useFactoryTime();
  const { canCount, canWrite, hadLoom } = useAccess();
  const hasGatewayLooms = useAppSelector(selectLooms).some(
    (loom) => loom.gatewayId && hadLoom(loom),
  );
  const { actionsFor, sheet } = useLoomActions({ glove: true });
  const now = useNow();
  const next = usePlan()?.nextAssignedRun;
  const mine = useMyLooms();
  const byId = keyBy(mine, ({ loom }) => loom.id);

  const emptyHint =
    next && Date.parse(next.startAt) > now
      ? t('myLooms.nextShift', { name: localName(next.name), time: whenOf(next.startAt) })
      : t('myLooms.askSupervisor');

  return (
    <>
      <CardGrid
        ids={mine.map(({ loom }) => loom.id)}
        minCardWidth={widths.loomCard}
        renderCard={(id) =>
          byId[id] && <MyLoomCard {...byId[id]} actions={actionsFor(byId[id].loom)} />
        }
        empty={
          <EmptyState icon="account-clock-outline" title={t('myLooms.empty')} message={emptyHint} />
        }
        header={
          <ShiftStrip
            label={t('figures.metres')}
            value={describeMetres(sumBy(mine, ({ loom }) => (canWrite(loom) ? loom.metres : 0)))}
          >
            {mine.some(({ loom }) => canCount(loom)) && (
              <Shortcut
                icon="counter"
                label={t('shiftEnd.title')}
                onPress={() => navigate('ShiftEndCounts', { hall: null })}
              />
            )}
            {hasGatewayLooms && (
              <Shortcut
                icon="help-circle-outline"
                label={t('stoppages.needsReason')}
                onPress={() => navigate('NeedsReason')}
              />
            )}
          </ShiftStrip>
        }
      />
      {sheet}
    </>
  );
};
