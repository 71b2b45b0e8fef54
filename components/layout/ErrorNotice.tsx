import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { describeError } from '@/services/api/describeError';
import { failureOf } from '@/services/api/failure';

interface ErrorNoticeProps {
  error: unknown;
  /** Offered when the server could not be reached. */
  onRetry?: () => unknown;
}

export const ErrorNotice = ({ error, onRetry }: ErrorNoticeProps) => {
  const { t } = useTranslation();
  if (!error) return null;
  const isWorthRetrying = onRetry && failureOf(error)?.code === 'unreachable';
  return (
    <Notice
      tone="error"
      message={describeError(error)}
      action={isWorthRetrying ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
};
