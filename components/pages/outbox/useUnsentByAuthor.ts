import { groupBy, mapValues, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

/** Whose entries are still on this phone, and in words what has become of them. */
export const useUnsentByAuthor = () => {
  const { t } = useTranslation();
  const writes = useAppSelector((state) => state.outbox);

  return mapValues(
    groupBy(writes, ({ author }) => author.userId),
    (own) => {
      const [refused, waiting] = partition(own, ({ refusal }) => refusal !== undefined);
      return {
        name: own[0]?.author.shownName ?? t('outbox.someone'),
        needsAuthor: refused.length > 0 || own.some(({ needsSignIn }) => needsSignIn),
        summary: joinFacts(
          waiting.length > 0 && t('outbox.entriesWaiting', { count: waiting.length }),
          refused.length > 0 && t('outbox.entriesRefused', { count: refused.length }),
        ),
      };
    },
  );
};
