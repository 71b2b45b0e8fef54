import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { joinFacts } from '@/utils/words';

import { useUnsentByAuthor } from './useUnsentByAuthor';

/** For the sign-in screen. */
export const UnsentNotices = () => {
  const { t } = useTranslation();
  return Object.entries(useUnsentByAuthor()).map(([userId, { name, summary, needsAuthor }]) => (
    <Notice
      key={userId}
      tone={needsAuthor ? 'warning' : 'info'}
      icon="cloud-upload-outline"
      title={joinFacts(name, summary)}
      message={t(needsAuthor ? 'outbox.needsAuthor' : 'outbox.sentInTheirName')}
    />
  ));
};
