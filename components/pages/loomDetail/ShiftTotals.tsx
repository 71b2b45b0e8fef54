import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureGrid } from '@/components/common/FigureGrid';
import { Stepper } from '@/components/common/Stepper';
import { localName } from '@/locales';
import { useTarget } from '@/services/floor/hooks';
import { selectCurrentRun, type LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector } from '@/services/redux/hooks';
import { formatTenths, formatWhole, NO_FIGURE } from '@/utils/numbers';
import { describeDay, inHours, joinFacts } from '@/utils/words';

import { EfficiencyFigure } from '../floor/EfficiencyFigure';
import { awaitsCount, useLoomWords } from '../floor/useLoomWords';

interface ShiftTotalsProps {
  loom: LoomView;
  /** Of the run that is shown. */
  detail?: LoomDetail;
  pastRun?: RunName;
  onStep: (run: RunName) => void;
}

export const ShiftTotals = ({ loom, detail, pastRun, onStep }: ShiftTotalsProps) => {
  const { t } = useTranslation();
  const { hoursOf } = useFactoryTime();
  const current = useAppSelector(selectCurrentRun);
  const target = useTarget();
  const words = useLoomWords();
  const { previous, next } = detail ?? {};

  const run = pastRun ? detail?.shift : current;
  const figures = pastRun ? detail : loom;
  const atLastCount = !pastRun && words.atLastCount(loom);
  const heading = pastRun
    ? {
        title: joinFacts(run && localName(run.name), describeDay(pastRun.date)),
        subtitle: joinFacts(run && hoursOf(run), detail?.operator?.name) || '…',
      }
    : {
        title: t('loom.thisShift'),
        subtitle: joinFacts(
          run?.name ?? t('floor.noShift'),
          run && hoursOf(run),
          loom.isWaiting && t('outbox.includesWaiting'),
        ),
      };

  return (
    <>
      <Stepper
        {...heading}
        onEarlier={previous ? () => onStep(previous) : undefined}
        onLater={next ? () => onStep(next) : undefined}
      />
      <Card>
        <FigureGrid>
          <EfficiencyFigure
            percent={figures && !awaitsCount(figures) ? figures.efficiencyPct : null}
            target={target}
            note={atLastCount}
            isStale={!!atLastCount}
          />
          <Figure
            label={t('figures.picks')}
            value={figures ? formatWhole(figures.picks) : NO_FIGURE}
          />
          <Figure
            label={t('figures.metres')}
            value={figures ? formatTenths(figures.metres) : NO_FIGURE}
          />
          <Figure
            label={t('figures.downtime')}
            value={detail ? formatTenths(detail.downtimeMinutes) : NO_FIGURE}
            unit={t('units.min')}
            hint={
              detail &&
              joinFacts(
                inHours(detail.downtimeMinutes),
                t('units.stoppages', { count: detail.stoppageCount }),
              )
            }
          />
        </FigureGrid>
      </Card>
    </>
  );
};
