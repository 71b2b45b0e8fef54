import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';
import { palette, statusTones } from '@/constants/theme';

const tone = { ...statusTones.offline, tint: palette.surface };

/** Marks figures that include a write which the server does not have yet. */
export const WaitingTag = () => {
  const { t } = useTranslation();
  return <Tag label={t('outbox.waiting')} icon="cloud-upload-outline" tone={tone} />;
};
