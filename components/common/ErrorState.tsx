import { useTranslation } from 'react-i18next';

import { tones } from '@/constants/theme';

import { EmptyState } from './EmptyState';
import type { PressHandler } from './useSinglePress';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: PressHandler;
}

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      iconTone={tones.error}
      title={title ?? t('common.loadFailed')}
      message={message ?? t('common.loadFailedHint')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
};
