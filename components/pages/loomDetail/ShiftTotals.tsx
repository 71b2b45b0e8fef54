import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureGrid } from '@/components/common/FigureGrid';
import { EfficiencyFigure } from '@/components/pages/floor/EfficiencyFigure';
import { useTarget } from '@/services/floor/hooks';
import { selectCurrentRun, type LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';
import { formatTenths, formatWhole, NO_FIGURE } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { awaitsCount, useLoomWords } from '../floor/useLoomWords';

interface ShiftTotalsProps {
  loom: LoomView;
  detail?: LoomDetail;
}

export const ShiftTotals = ({ loom, detail }: ShiftTotalsProps) => {
  const { t } = useTranslation();
  const { hoursOf } = useFactoryTime();
  const run = useAppSelector(selectCurrentRun);
  const target = useTarget();
  const atLastCount = useLoomWords().atLastCount(loom);

  return (
    <Card
      title={t('loom.thisShift')}
      subtitle={joinFacts(
        run?.name ?? t('floor.noShift'),
        run && hoursOf(run),
        loom.isWaiting && t('outbox.includesWaiting'),
      )}
    >
      <FigureGrid>
        <EfficiencyFigure
          percent={awaitsCount(loom) ? null : loom.efficiencyPct}
          target={target}
          note={atLastCount}
          isStale={!!atLastCount}
        />
        <Figure label={t('figures.picks')} value={formatWhole(loom.picks)} />
        <Figure label={t('figures.metres')} value={formatTenths(loom.metres)} />
        <Figure
          label={t('figures.downtime')}
          value={detail ? formatTenths(detail.downtimeMinutes) : NO_FIGURE}
          unit={t('units.min')}
          hint={detail && t('units.stoppages', { count: detail.stoppageCount })}
        />
      </FigureGrid>
    </Card>
  );
};
