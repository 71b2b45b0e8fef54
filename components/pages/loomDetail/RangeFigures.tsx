import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { Fetched } from '@/components/layout/Fetched';

import { DayChart } from '../reports/DayChart';
import { ReasonBars } from '../reports/ReasonBars';
import { useReportQuery } from '../reports/services/api';

interface RangeFiguresProps {
  query: ReportQuery;
}

/** A loom's days and reasons over the range of the ranking that it was opened from. */
export const RangeFigures = ({ query }: RangeFiguresProps) => {
  const { t, i18n } = useTranslation();

  return (
    <Fetched query={useReportQuery(query)}>
      {(report) => (
        <>
          <DayChart days={report.days} target={report.targetEfficiencyPct} />
          <ReasonBars
            title={t('reports.byReason')}
            subtitle={describeRange(query, i18n.language)}
            reasons={report.reasons}
          />
        </>
      )}
    </Fetched>
  );
};
