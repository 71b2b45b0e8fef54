import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export const DiscardSheet = ({ onDiscard, onClose }: DiscardSheetProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
};
