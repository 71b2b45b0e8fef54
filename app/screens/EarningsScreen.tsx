import { skipToken } from '@reduxjs/toolkit/query';
import type { Earnings, Slip } from '@weftwatch/domain/contracts/earnings';
import type { Dates } from '@weftwatch/domain/contracts/reports';
import { addToDate } from '@weftwatch/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { ClosePeriodSheet } from '@/components/pages/earnings/ClosePeriodSheet';
import { EarningsExportSheet } from '@/components/pages/earnings/EarningsExportSheet';
import { EarningsSummary } from '@/components/pages/earnings/EarningsSummary';
import { PayRangePicker } from '@/components/pages/earnings/PayRangePicker';
import { firstOpenRange } from '@/components/pages/earnings/payRanges';
import { lacksRate } from '@/components/pages/earnings/payWords';
import { useEarningsQuery, usePayPeriodsQuery } from '@/components/pages/earnings/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatDecimal } from '@/utils/numbers';

export const EarningsScreen = ({ navigation }: ScreenProps<'Earnings'>) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const periods = usePayPeriodsQuery();
  const [range, setRange] = useState<Dates>();
  if (periods.data && !range) setRange(firstOpenRange(periods.data, today));

  const query = useEarningsQuery(range ?? skipToken);
  const earnings = query.currentData;
  const [sheet, setSheet] = useState<'export' | 'close' | null>(null);
  const lastClosed = periods.data?.[0];
  const canClose =
    earnings?.state === 'open' &&
    earnings.to <= today &&
    (!lastClosed || earnings.from === addToDate(lastClosed.to, 1));

  const renderRow = (slip: Slip, { from, to, currency }: Earnings) => (
    <ListRow
      title={slip.name}
      subtitle={t('earnings.quantity.metre', { value: formatDecimal(slip.metres) })}
      warning={lacksRate(slip) ? t('earnings.someUnrated') : null}
      right={<Text variant="bodyStrong">{formatDecimal(slip.amount, currency)}</Text>}
      onPress={() => navigation.navigate('Slip', { from, to, operatorId: slip.operatorId })}
    />
  );

  return (
    <LiveScreen
      title={t('earnings.title')}
      action={
        <IconButton
          icon="export-variant"
          label={t('reports.export')}
          disabled={!earnings?.operators.length}
          onPress={() => setSheet('export')}
        />
      }
      footer={
        canClose && (
          <Button
            label={t('earnings.close')}
            icon="lock-outline"
            onPress={() => setSheet('close')}
          />
        )
      }
      scroll={false}
    >
      <GroupedList
        items={earnings?.operators ?? []}
        keyOf={({ operatorId }) => operatorId}
        renderRow={(slip) => earnings && renderRow(slip, earnings)}
        onRefresh={(range ? query : periods).refetch}
        header={
          range ? (
            <>
              <PayRangePicker range={range} state={earnings?.state} onChange={setRange} />
              <Fetched query={query}>{(fetched) => <EarningsSummary earnings={fetched} />}</Fetched>
            </>
          ) : (
            <Fetched query={periods}>{() => null}</Fetched>
          )
        }
        empty={
          earnings && (
            <EmptyState
              icon="cash-multiple"
              title={t('earnings.empty')}
              message={t('earnings.emptyHint')}
            />
          )
        }
      />
      {sheet === 'export' && range && (
        <EarningsExportSheet query={range} onClose={() => setSheet(null)} />
      )}
      {sheet === 'close' && earnings && (
        <ClosePeriodSheet
          earnings={earnings}
          isFirst={!lastClosed}
          onClose={() => setSheet(null)}
        />
      )}
    </LiveScreen>
  );
};
