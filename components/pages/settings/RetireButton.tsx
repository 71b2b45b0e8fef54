import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { toastError } from '@/components/layout/toastError';

import { DestructiveButton } from './DestructiveButton';

interface RetireButtonProps {
  name: string;
  isRetired: boolean;
  /** What retiring it means. */
  message: string;
  onChange: (isRetired: boolean) => Promise<unknown>;
  /** Shown with the question. */
  children?: ReactNode;
}

/** Entries are retired and brought back, never removed, so that history stays whole. */
export const RetireButton = ({
  name,
  isRetired,
  message,
  onChange,
  children,
}: RetireButtonProps) => {
  const { t } = useTranslation();
  return isRetired ? (
    <Button
      label={t('settings.bringBack')}
      icon="restore"
      variant="secondary"
      size="small"
      onPress={() => onChange(false).catch(toastError)}
    />
  ) : (
    <DestructiveButton
      label={t('settings.retire')}
      question={t('settings.retireTitle', { name })}
      message={message}
      action={() => onChange(true)}
    >
      {children}
    </DestructiveButton>
  );
};
