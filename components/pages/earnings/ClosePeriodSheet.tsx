import { useNavigation } from '@react-navigation/native';
import type { Earnings } from '@weftwatch/domain/contracts/earnings';
import { payoutOf } from '@weftwatch/domain/earnings/lines';
import { compact, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDate, describeRange } from '@/components/common/calendarDates';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { formatDecimal } from '@/utils/numbers';

import { useChecksInfiniteQuery } from '../checks/services/api';
import { describeDebts, gapsOf } from './payWords';
import { useClosePeriodMutation, usePieceRatesQuery } from './services/api';

interface ClosePeriodSheetProps {
  earnings: Earnings;
  /** No period has been closed before. */
  isFirst: boolean;
  onClose: () => void;
}

/** Shows what is still doubtful in a period before it is frozen. */
export const ClosePeriodSheet = ({ earnings, isFirst, onClose }: ClosePeriodSheetProps) => {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const [close, { error }] = useClosePeriodMutation();
  const range = pick(earnings, ['from', 'to']);
  // Earlier dates too, since their corrections are carried into this period.
  const checks = useChecksInfiniteQuery({ to: range.to });
  const total = checks.currentData?.pages[0]?.total;
  const firstRateDate = usePieceRatesQuery().data?.at(-1)?.from ?? range.from;
  const debts = describeDebts(earnings);
  const [carryDebts, setCarryDebts] = useState(true);

  const submit = async () => {
    if (!(await close({ ...range, carryDebts })).error) onClose();
  };
  const openChecks = () => {
    onClose();
    navigate('ToCheck');
  };

  return (
    <FormSheet
      title={t('earnings.close')}
      subtitle={describeRange(range, i18n.language)}
      form={{ isDirty: false, error: error ?? checks.error, submit }}
      saveLabel={t('earnings.closeAt', {
        amount: formatDecimal(payoutOf(earnings).toPay, earnings.currency),
      })}
      canSave={total !== undefined}
      onClose={onClose}
    >
      {total === 0 && <Notice tone="success" message={t('checks.empty')} />}
      {!!total && (
        <Notice
          tone="warning"
          message={t('checks.count', { count: total })}
          action={{ label: t('checks.title'), onPress: openChecks }}
        />
      )}
      {compact(Object.values(gapsOf(earnings))).map((gap) => (
        <Notice key={gap} tone="warning" message={gap} />
      ))}
      {isFirst && firstRateDate < range.from && (
        <Notice
          tone="warning"
          message={t('earnings.workBefore', { date: describeDate(firstRateDate, i18n.language) })}
        />
      )}
      {debts && (
        <ListGroup>
          <SwitchRow
            title={debts}
            subtitle={t('earnings.carryDebts')}
            value={carryDebts}
            onChange={setCarryDebts}
          />
        </ListGroup>
      )}
      <Text tone="muted">{t('earnings.closeMessage')}</Text>
    </FormSheet>
  );
};
