import { useNavigation } from '@react-navigation/native';
import { awaitsFirstCount } from '@weftwatch/domain/counts';
import { countedEfficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { useTranslation } from 'react-i18next';

import { Shortcut } from '@/components/common/Shortcut';
import { useTarget } from '@/services/floor/hooks';
import { selectCurrentRun, selectFloorEfficiency } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { formatPercent } from '@/utils/numbers';

import { toneAgainst } from './EfficiencyFigure';
import { selectHallLooms } from './floorFilter';
import { ShiftStrip } from './ShiftStrip';

interface FloorStripProps {
  hall: string | null;
  /** On the wall board, nothing leads elsewhere. */
  isReadOnly?: boolean;
}

/** The shift, and the efficiency of the floor or of the chosen hall. */
export const FloorStrip = ({ hall, isReadOnly }: FloorStripProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasManualLooms = useAppSelector((state) =>
    selectHallLooms(state, hall).some((loom) => !loom.gatewayId),
  );
  const target = useTarget();
  const percent = useAppSelector((state) =>
    hall === null
      ? selectFloorEfficiency(state)
      : countedEfficiencyPct(sumOutput(selectHallLooms(state, hall))),
  );
  const total = useAppSelector((state) =>
    selectCurrentRun(state) ? selectHallLooms(state, hall).filter(awaitsFirstCount).length : 0,
  );

  return (
    <ShiftStrip
      label={hall || t('floor.efficiency')}
      value={formatPercent(percent)}
      tone={toneAgainst(target, percent)}
      hint={
        total > 0
          ? t('floor.notCounted', { total })
          : t('figures.target', { target: formatPercent(target) })
      }
    >
      {hasManualLooms && !isReadOnly && (
        <Shortcut
          icon="counter"
          label={t('shiftEnd.title')}
          onPress={() => navigate('ShiftEndCounts', { hall })}
        />
      )}
    </ShiftStrip>
  );
};
