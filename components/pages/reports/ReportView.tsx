import { useNavigation } from '@react-navigation/native';
import type { Report, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { BarList } from '@/components/common/charts/BarList';
import { StackedBar } from '@/components/common/charts/StackedBar';
import { EmptyState } from '@/components/common/EmptyState';
import { Figure } from '@/components/common/Figure';
import { FigureGrid } from '@/components/common/FigureGrid';
import { Notice } from '@/components/common/Notice';
import { Columns } from '@/components/layout/Columns';
import { EfficiencyFigure } from '@/components/pages/floor/EfficiencyFigure';
import { localName } from '@/locales';
import { formatPercent } from '@/utils/numbers';

import { DayChart } from './DayChart';
import { OperatorTable } from './OperatorTable';
import { ReasonBars } from './ReasonBars';
import {
  capacityParts,
  colorAgainst,
  describeMetres,
  headlineFigures,
  isEmpty,
  noticesOf,
  styleName,
  stylesOf,
} from './reportWords';
import { ShiftComparison } from './ShiftComparison';
import { WorstLooms } from './WorstLooms';

interface ReportViewProps {
  report: Report;
  query: ReportQuery;
}

export const ReportView = ({ report, query }: ReportViewProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { missingCounts, notCounted, outsideShifts } = noticesOf(report);
  const notices = (
    <>
      {missingCounts && (
        <Notice
          tone="warning"
          message={missingCounts}
          action={{
            label: t('checks.title'),
            onPress: () => navigate('ToCheck'),
          }}
        />
      )}
      {notCounted && <Notice message={notCounted} />}
      {outsideShifts && <Notice tone="warning" message={outsideShifts} />}
    </>
  );
  if (isEmpty(report)) {
    return (
      <>
        {notices}
        <EmptyState
          icon="chart-box-outline"
          title={t('reports.empty')}
          message={t('reports.emptyHint')}
        />
      </>
    );
  }

  const target = report.targetEfficiencyPct;
  const parts = capacityParts(report);
  const shareOf = (picks: number) => formatPercent((picks / report.capacity.total) * 100);

  const howItWent = (
    <>
      <Card>
        <FigureGrid>
          <EfficiencyFigure percent={report.efficiencyPct} target={target} />
          {headlineFigures(report).map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </FigureGrid>
      </Card>
      {notices}
      <WorstLooms query={query} />
      {parts.length > 0 && (
        <Card title={t('reports.capacity')} subtitle={t('reports.capacityHint')}>
          <StackedBar
            parts={parts}
            formatValue={shareOf}
            summary={parts.map(({ label, value }) => `${label} ${shareOf(value)}`).join(', ')}
          />
        </Card>
      )}
      <DayChart days={report.days} target={target} />
      <ShiftComparison shifts={report.shifts} target={target} />
    </>
  );

  const whyAndWho = (
    <>
      <ReasonBars title={t('reports.byReason')} reasons={report.reasons} />
      {stylesOf(report).length > 0 && (
        <Card
          title={t('styles.title')}
          action={{ label: t('styles.compare'), onPress: () => navigate('StyleReport', query) }}
        >
          <BarList
            bars={report.styles.map((row) => ({
              label: styleName(row),
              value: row.metres,
              detail: formatPercent(row.efficiencyPct),
              color: colorAgainst(target, row.efficiencyPct),
            }))}
            formatValue={describeMetres}
            summary={t('styles.title')}
          />
        </Card>
      )}
      <OperatorTable operators={report.operators} target={target} />
      {report.defects.length > 0 && (
        <Card title={t('reports.defects')}>
          <BarList
            bars={report.defects.map(({ label, metres, count }) => ({
              label: localName(label),
              value: metres,
              detail: t('units.issues', { count }),
            }))}
            formatValue={describeMetres}
            summary={t('reports.defects')}
          />
        </Card>
      )}
    </>
  );

  return <Columns left={howItWent} right={whyAndWho} />;
};
