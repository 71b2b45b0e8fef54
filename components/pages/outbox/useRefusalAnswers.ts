import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { describeAmount } from '@/components/pages/production/countWords';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import type { QueuedWrite } from '@/services/outbox/writes';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

interface Answers {
  /** What the other person entered. */
  facts?: string;
  answers: { label: string; give: () => Promise<void> }[];
}

/** Some refusals are questions. This gives the answers from which a write's author can choose. */
export const useRefusalAnswers = (write: QueuedWrite | undefined): Answers => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const runtime = useRuntime();
  const outbox = useAppSelector((state) => state.outbox);
  if (!write?.refusal) return { answers: [] };

  const { code, details: { stoppage, picks, counts = [] } = {} } = write.refusal;
  const discard = () => runtime.outbox.discard(write.id);
  const resendWith = (change: object) => () =>
    runtime.outbox.put({ ...write, body: { ...write.body, ...change } } as QueuedWrite);

  if (code === 'already_counted') {
    return {
      facts: counts
        .map(({ name, at, ...amount }) =>
          t('production.enteredBy', { name, time: whenOf(at), amount: describeAmount(amount) }),
        )
        .join('\n'),
      answers: [
        { label: t('production.sameCount'), give: discard },
        { label: t('production.addMine'), give: resendWith({ seenPicks: picks }) },
      ],
    };
  }
  if (code === 'reason_changed') {
    return {
      answers: [
        { label: t('stoppages.keepTheirs'), give: discard },
        { label: t('stoppages.useMine'), give: resendWith({ seenReasonId: undefined }) },
      ],
    };
  }
  if (code === 'reading_lower') {
    return {
      answers: [
        { label: t('production.resetConfirm'), give: resendWith({ counterReset: true }) },
        { label: t('production.wentRoundInstead'), give: resendWith({ rolledOver: true }) },
      ],
    };
  }
  const following = outbox.filter(({ targetId }) => targetId === write.id);
  const take = following.find(({ kind }) => kind === 'take');
  const end = following.find(({ kind }) => kind === 'endStoppage' || kind === 'repair');
  // Someone else logged the stop first, but this phone may be the only one that saw it end.
  if (stoppage && end) {
    const moved = stoppage.isBreakdown
      ? compact([take, end])
      : [{ ...end, kind: 'endStoppage', body: {} }];
    const give = async () => {
      for (const own of moved)
        await runtime.outbox.put({ ...own, targetId: stoppage.id } as QueuedWrite);
      await discard();
    };
    return {
      facts: end.kind === 'repair' && !stoppage.isBreakdown ? t('outbox.takesNoRepair') : undefined,
      answers: [{ label: t('outbox.endInstead', { time: whenOf(end.at) }), give }],
    };
  }
  return { answers: [] };
};
