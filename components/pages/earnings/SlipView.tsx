import type { Earnings, PayLine } from '@weftwatch/domain/contracts/earnings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Figure } from '@/components/common/Figure';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Pair } from '@/components/common/Pair';
import { Text } from '@/components/common/Text';
import { Columns } from '@/components/layout/Columns';
import { localName } from '@/locales';
import { runKey } from '@/services/floor/runs';
import { formatDecimal } from '@/utils/numbers';
import { describeDay, joinFacts } from '@/utils/words';

import { describeLine, describeTotal } from './payWords';

interface SlipViewProps {
  /** Of one operator. */
  earnings: Earnings;
  onVoid?: (adjustmentId: string) => void;
  /** Shown below the lines. */
  children?: ReactNode;
}

export const SlipView = ({
  earnings: {
    operators: [slip],
    currency,
  },
  onVoid,
  children,
}: SlipViewProps) => {
  const { t, i18n } = useTranslation();
  if (!slip)
    return (
      <>
        <EmptyState
          icon="cash-multiple"
          title={t('earnings.empty')}
          message={t('earnings.emptyHint')}
        />
        {children}
      </>
    );

  const metresOf = ({ metres }: { metres: string }) =>
    t('earnings.quantity.metre', { value: formatDecimal(metres) });
  const renderLine = (line: PayLine, place: number) => {
    const { value, ...words } = describeLine(line, currency, i18n.language);
    return (
      <ListRow
        key={place}
        {...words}
        right={
          <Text variant="smallStrong" tone={line.amount === null ? 'error' : 'default'}>
            {value}
          </Text>
        }
        onPress={onVoid && 'id' in line ? () => onVoid(line.id) : undefined}
      />
    );
  };

  return (
    <Columns
      left={
        <>
          <Card>
            <Figure
              large
              label={describeTotal(t, slip)}
              value={formatDecimal(slip.amount, currency)}
              hint={metresOf(slip)}
            />
          </Card>
          <ListGroup>{slip.lines.map(renderLine)}</ListGroup>
          {children}
        </>
      }
      right={
        !!slip.shifts?.length && (
          <Card title={t('earnings.byShift')} subtitle={t('earnings.byShiftHint')}>
            {slip.shifts.map((shift) => (
              <Pair
                key={runKey(shift)}
                label={joinFacts(
                  describeDay(shift.date),
                  localName(shift.shiftName),
                  metresOf(shift),
                )}
                value={
                  shift.amount === null
                    ? t('earnings.someUnrated')
                    : formatDecimal(shift.amount, currency)
                }
              />
            ))}
          </Card>
        )
      }
    />
  );
};
