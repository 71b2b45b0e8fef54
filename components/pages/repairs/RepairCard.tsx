import { useNavigation } from '@react-navigation/native';
import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { MINUTE } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Pair } from '@/components/common/Pair';
import { Fetched } from '@/components/layout/Fetched';
import { formatWhole, NO_FIGURE } from '@/utils/numbers';
import { describeDuration } from '@/utils/words';

import { describeRepairTimes } from './repairWords';
import { useRepairReportQuery } from './services/api';

const LOOMS_SHOWN = 10;

const timeOf = (minutes: number | null) =>
  minutes === null ? NO_FIGURE : describeDuration(minutes * MINUTE);

interface RepairCardProps {
  query: ReportQuery;
}

export const RepairCard = ({ query }: RepairCardProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Fetched query={useRepairReportQuery(query)}>
      {(report) => (
        <>
          <Card title={t('repairs.title')}>
            <Pair label={t('repairs.breakdowns')} value={formatWhole(report.breakdowns)} />
            <Pair label={t('repairs.meanToCome')} value={timeOf(report.minutesToCome)} />
            <Pair label={t('repairs.meanToRepair')} value={timeOf(report.minutesToRepair)} />
          </Card>
          <ListGroup>
            {report.looms.slice(0, LOOMS_SHOWN).map(({ loomId, code, breakdowns, ...times }) => (
              <ListRow
                key={loomId}
                title={code}
                subtitle={describeRepairTimes(times)}
                value={`× ${breakdowns}`}
                onPress={() => navigate('LoomEntries', { loomId, list: 'repairs' })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Fetched>
  );
};
