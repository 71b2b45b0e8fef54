import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { joinFacts } from '@/utils/words';

import { useUnsentByAuthor } from './useUnsentByAuthor';

interface UnsentNoticesProps {
  /** The authors whose entries the screen shows in another way. */
  exceptIds?: string[];
}

/** For the screens on which nobody is signed in. */
export const UnsentNotices = ({ exceptIds = [] }: UnsentNoticesProps) => {
  const { t } = useTranslation();
  const unsent = Object.entries(useUnsentByAuthor()).filter(
    ([userId]) => !exceptIds.includes(userId),
  );
  return unsent.map(([userId, { name, summary, needsAuthor }]) => (
    <Notice
      key={userId}
      tone={needsAuthor ? 'warning' : 'info'}
      icon="cloud-upload-outline"
      title={joinFacts(name, summary)}
      message={t(needsAuthor ? 'outbox.needsAuthor' : 'outbox.sentInTheirName')}
    />
  ));
};
