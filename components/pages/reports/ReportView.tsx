import { useNavigation } from '@react-navigation/native';
import type { Report, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { addToDate, countDates } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { BarList } from '@/components/common/charts/BarList';
import { EmptyState } from '@/components/common/EmptyState';
import { Figure } from '@/components/common/Figure';
import { FigureGrid } from '@/components/common/FigureGrid';
import { Notice } from '@/components/common/Notice';
import { Columns } from '@/components/layout/Columns';
import { EfficiencyFigure } from '@/components/pages/floor/EfficiencyFigure';
import { localName } from '@/locales';
import { useWorkingDate } from '@/services/floor/hooks';
import { formatPercent } from '@/utils/numbers';
import { describeMetres } from '@/utils/words';

import { DayChart } from './DayChart';
import { lossesOf } from './lossesOf';
import { OperatorTable } from './OperatorTable';
import {
  colorAgainst,
  describeEfficiencyChange,
  headlineFigures,
  isEmpty,
  noticesOf,
  styleName,
  stylesOf,
} from './reportWords';
import { useReportQuery } from './services/api';
import { ShiftComparison } from './ShiftComparison';
import { WorstLooms } from './WorstLooms';

interface ReportViewProps {
  report: Report;
  query: ReportQuery;
}

export const ReportView = ({ report, query }: ReportViewProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { missingCounts, notCounted, outsideShifts, daysOff } = noticesOf(report);
  const firstUnfinished = useWorkingDate();
  const days = countDates(query.from, query.to);
  const before = useReportQuery({
    ...query,
    from: addToDate(query.from, -days),
    to: addToDate(query.to, -days),
  }).currentData;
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
      {daysOff && <Notice tone="neutral" icon="calendar-remove-outline" message={daysOff} />}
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
  const losses = lossesOf(report);

  const howItWent = (
    <>
      <Card>
        <FigureGrid>
          <EfficiencyFigure
            percent={report.efficiencyPct}
            target={target}
            note={describeEfficiencyChange(report, before)}
          />
          {/* The metres of a day that is not over cannot be compared with those of a whole one. */}
          {headlineFigures(report, query.to < firstUnfinished ? before : undefined).map(
            (figure) => (
              <Figure key={figure.label} {...figure} />
            ),
          )}
        </FigureGrid>
      </Card>
      {notices}
      <WorstLooms query={query} />
      {losses.length > 0 && (
        <Card title={t('reports.losses')} subtitle={t('reports.lossesHint')}>
          <BarList
            bars={losses}
            formatValue={formatPercent}
            summary={losses
              .map(({ label, value }) => `${label} ${formatPercent(value)}`)
              .join(', ')}
          />
        </Card>
      )}
    </>
  );

  const whyAndWho = (
    <>
      <DayChart days={report.days} target={target} />
      <ShiftComparison shifts={report.shifts} target={target} />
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
