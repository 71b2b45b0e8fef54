import { skipToken } from '@reduxjs/toolkit/query';
import type { Dates } from '@weftwatch/domain/contracts/reports';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { countDates } from '@weftwatch/domain/time';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { Stepper } from '@/components/common/Stepper';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { firstOpenRange, stepRange } from '@/components/pages/earnings/payRanges';
import { useEarningsQuery, usePayPeriodsQuery } from '@/components/pages/earnings/services/api';
import { SlipView } from '@/components/pages/earnings/SlipView';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useMember } from '@/services/redux/hooks';

/** Every date since the last closed period, as far as one request reaches. */
const openRangeOf = (closed: Dates[], today: string) => {
  const { from, to } = firstOpenRange(closed, today);
  if (today <= to) return { from, to };
  return countDates(from, today) <= MAX_RANGE_DAYS
    ? { from, to: today }
    : firstOpenRange([], today);
};

/** The latest first. Until a period has been closed, the last half month may be unpaid too. */
const rangesOf = (closed: Dates[], today: string) => {
  const open = openRangeOf(closed, today);
  return closed.length > 0 ? [open, ...closed] : [open, stepRange(open, -1)];
};

export const MyEarningsScreen = () => {
  const { t, i18n } = useTranslation();
  const { today } = useFactoryTime();
  const periods = usePayPeriodsQuery();
  const [stepsBack, setStepsBack] = useState(0);
  const ranges = periods.data ? rangesOf(periods.data, today) : [];
  const range = ranges[stepsBack];
  const query = useEarningsQuery(range ? pick(range, ['from', 'to']) : skipToken);

  return (
    <LiveScreen
      title={t('earnings.mine')}
      subtitle={useMember()?.shownName}
      width="wide"
      onRefresh={(range ? query : periods).refetch}
    >
      {range ? (
        <>
          <Stepper
            title={describeRange(range, i18n.language)}
            subtitle={t(
              query.currentData?.state === 'closed' ? 'earnings.state.closed' : 'earnings.notFinal',
            )}
            onEarlier={
              stepsBack < ranges.length - 1 ? () => setStepsBack(stepsBack + 1) : undefined
            }
            onLater={stepsBack > 0 ? () => setStepsBack(stepsBack - 1) : undefined}
          />
          <Fetched query={query}>{(earnings) => <SlipView earnings={earnings} />}</Fetched>
        </>
      ) : (
        <Fetched query={periods}>{() => null}</Fetched>
      )}
    </LiveScreen>
  );
};
