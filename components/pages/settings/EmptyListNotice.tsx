import { canManage } from '@weftwatch/domain/permissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { usePermission } from '@/services/redux/hooks';

interface EmptyListNoticeProps {
  title: string;
  starter: ReactNode;
}

/** In a sheet whose list has nothing to choose from. A manager can fill it on the spot. */
export const EmptyListNotice = ({ title, starter }: EmptyListNoticeProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" title={title} message={t('settings.managerAdds')} />
      {usePermission(canManage) && starter}
    </>
  );
};
