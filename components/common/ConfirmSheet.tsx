import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import type { PressHandler } from './useSinglePress';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  glove?: boolean;
  /** The sheet stays open, so that a failure can be shown in it. Close it when the work is done. */
  onConfirm: PressHandler;
  onClose: () => void;
  children?: ReactNode;
}

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  glove,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  const size = glove ? 'glove' : 'main';

  return (
    <SheetFrame
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            size={size}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            size={size}
            onPress={onClose}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
    </SheetFrame>
  );
};
