import type { LoomDetail } from '@weftwatch/domain/contracts/floor';
import { lengthOf, parseSpan } from '@weftwatch/domain/spans';
import { groupBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ColumnChart } from '@/components/common/charts/ColumnChart';
import { TimelineBar } from '@/components/common/charts/TimelineBar';
import { BeamCard } from '@/components/pages/beams/BeamCard';
import { ReasonBars } from '@/components/pages/reports/ReasonBars';
import { statusTones } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatWhole } from '@/utils/numbers';
import { describeDuration } from '@/utils/words';

import { speedColumns } from './speedColumns';

interface LoomChartsProps {
  detail: LoomDetail;
}

export const LoomCharts = ({ detail }: LoomChartsProps) => {
  const { t } = useTranslation();
  const { timeOf } = useFactoryTime();
  const run = detail.shift && parseSpan(detail.shift);
  const spans = detail.timeline.map((span) => ({
    ...parseSpan(span),
    label: t(`common.status.${span.status}`),
    color: statusTones[span.status].edge,
  }));
  const timeByStatus = Object.entries(groupBy(spans, ({ label }) => label)).map(
    ([label, own]) => `${label} ${describeDuration(sumBy(own, lengthOf))}`,
  );
  const rated = detail.ratedPicksPerMin;
  const fastest = Math.max(0, ...detail.speed.map(({ picksPerMin }) => picksPerMin));

  return (
    <>
      {run && (
        <>
          <Card title={t('loom.timeline')}>
            <TimelineBar
              start={run.startAt}
              end={run.endAt}
              spans={spans.map((span) => ({ ...span, start: span.startAt, end: span.endAt }))}
              formatTime={timeOf}
              summary={`${t('loom.timeline')}: ${timeByStatus.join(', ')}`}
            />
          </Card>
          <Card title={t('loom.speed')} subtitle={t('loom.speedHint')}>
            <ColumnChart
              columns={speedColumns(detail, run).map(({ startAt, value }) => ({
                label: timeOf(startAt),
                value,
              }))}
              mark={{ value: rated, label: t('loom.rated', { rated }) }}
              formatValue={(value) => t('units.picksPerMin', { value: formatWhole(value) })}
              formatTick={formatWhole}
              summary={t('loom.speedSummary', { fastest, rated })}
            />
          </Card>
        </>
      )}
      <ReasonBars
        title={t('loom.topReasons')}
        subtitle={t('loom.lastSevenDays')}
        reasons={detail.topReasons}
      />
      {detail.beam && <BeamCard beam={detail.beam} />}
    </>
  );
};
