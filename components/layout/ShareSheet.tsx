import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

import { ErrorNotice } from './ErrorNotice';

interface ShareSheetProps {
  subtitle: string;
  /** The usual one first. */
  forms: { label: string; icon: IconName; share: () => Promise<void> }[];
  hint?: string;
  onClose: () => void;
}

/** Offers one export in several forms. It closes once a file has been handed to the share sheet. */
export const ShareSheet = ({ subtitle, forms, hint, onClose }: ShareSheetProps) => {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);

  return (
    <Sheet title={t('reports.export')} subtitle={subtitle} onClose={onClose}>
      {forms.map(({ share, ...button }, place) => (
        <Button
          key={button.label}
          {...button}
          variant={place === 0 ? 'primary' : 'secondary'}
          onPress={() => share().then(onClose, setError)}
        />
      ))}
      {!!hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
      <ErrorNotice error={error} />
    </Sheet>
  );
};
