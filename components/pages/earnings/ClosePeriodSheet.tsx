import { useNavigation } from '@react-navigation/native';
import type { Earnings } from '@weftwatch/domain/contracts/earnings';
import { compact, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/layout/FormSheet';
import { formatDecimal } from '@/utils/numbers';

import { useChecksInfiniteQuery } from '../checks/services/api';
import { gapsOf } from './payWords';
import { useClosePeriodMutation } from './services/api';

interface ClosePeriodSheetProps {
  earnings: Earnings;
  onClose: () => void;
}

/** Shows what is still doubtful in a period before it is frozen. */
export const ClosePeriodSheet = ({ earnings, onClose }: ClosePeriodSheetProps) => {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const [close, { error }] = useClosePeriodMutation();
  const range = pick(earnings, ['from', 'to']);
  // Earlier dates too, since their corrections are carried into this period.
  const checks = useChecksInfiniteQuery({ to: range.to });
  const total = checks.currentData?.pages[0]?.total;

  const submit = async () => {
    if (!(await close(range)).error) onClose();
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
        amount: formatDecimal(earnings.amount, earnings.currency),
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
      <Text tone="muted">{t('earnings.closeMessage')}</Text>
    </FormSheet>
  );
};
