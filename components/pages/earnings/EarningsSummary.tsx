import { useNavigation } from '@react-navigation/native';
import type { Earnings } from '@weftwatch/domain/contracts/earnings';
import { payoutOf } from '@weftwatch/domain/earnings/lines';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Notice } from '@/components/common/Notice';
import { SheetButton } from '@/components/common/SheetButton';
import { formatDecimal } from '@/utils/numbers';

import { PayAdjustmentSheet } from './PayAdjustmentSheet';
import { describeDebts, gapsOf } from './payWords';

interface EarningsSummaryProps {
  earnings: Earnings;
}

/** The total, and whatever is missing from it with the way to put that right. */
export const EarningsSummary = ({ earnings }: EarningsSummaryProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { unrated, uncredited } = gapsOf(earnings);
  const debts = describeDebts(earnings);
  const [firstUncredited] = earnings.withoutOperator;

  return (
    <>
      <Card>
        <Figure
          large
          label={t(debts ? 'earnings.toPay' : 'earnings.total')}
          value={formatDecimal(payoutOf(earnings).toPay, earnings.currency)}
          hint={debts}
        />
        <SheetButton
          label={t('earnings.adjust')}
          icon="plus-minus-variant"
          renderSheet={(onClose) => <PayAdjustmentSheet period={earnings} onClose={onClose} />}
        />
      </Card>
      {earnings.state === 'overlapping' && <Notice message={t('earnings.overlapHint')} />}
      {unrated && (
        <Notice
          tone="warning"
          message={unrated}
          action={{ label: t('earnings.rates'), onPress: () => navigate('PieceRates') }}
        />
      )}
      {uncredited && firstUncredited && (
        <Notice
          tone="warning"
          message={uncredited}
          action={{
            label: t('floor.assignLooms'),
            onPress: () => navigate('Assignments', pick(firstUncredited, ['date', 'shiftId'])),
          }}
        />
      )}
    </>
  );
};
