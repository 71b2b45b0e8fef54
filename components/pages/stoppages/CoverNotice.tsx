import { skipToken } from '@reduxjs/toolkit/query';
import { lengthOf, overlap, parseSpan, totalLength, without } from '@weftwatch/domain/spans';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { describeDuration, joinFacts } from '@/utils/words';

import { useStoppagesInfiniteQuery } from './services/api';

interface CoverNoticeProps {
  /** Without one, the period is for many looms. */
  loomId?: string;
  period: { startAt: string; endAt: string };
  /** The stoppage that it corrects. */
  replaces?: string;
}

/** Says what a past period will cover, before it is saved. */
export const CoverNotice = ({ loomId, period, replaces }: CoverNoticeProps) => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const span = parseSpan(period);
  const earlier = useStoppagesInfiniteQuery(loomId ? { loomId, before: period.endAt } : skipToken)
    .currentData?.pages[0]?.items;
  const met = earlier?.filter(
    (other) => !other.voided && other.id !== replaces && overlap(parseSpan(other), span) > 0,
  );

  const describeMet = () => {
    if (!met) return t('stoppages.coversAny');
    if (met.length === 0) return t('stoppages.coversNone');
    const added = describeDuration(totalLength(without(span, met.map(parseSpan))));
    return t('stoppages.coversSome', { count: met.length, added });
  };

  return (
    <Notice
      title={joinFacts(periodOf(period), describeDuration(lengthOf(span)))}
      message={describeMet()}
    />
  );
};
