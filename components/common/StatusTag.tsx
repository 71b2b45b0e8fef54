import type { LoomStatus } from '@weftwatch/domain/contracts/looms';
import { useTranslation } from 'react-i18next';

import { statusTones } from '@/constants/theme';

import { statusIcons } from './icons';
import { Tag } from './Tag';

interface StatusTagProps {
  status: LoomStatus;
}

export const StatusTag = ({ status }: StatusTagProps) => {
  const { t } = useTranslation();

  return (
    <Tag
      label={t(`common.status.${status}`)}
      icon={statusIcons[status]}
      tone={statusTones[status]}
    />
  );
};
