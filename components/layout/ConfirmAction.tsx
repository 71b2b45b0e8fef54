import { useState, type ComponentProps } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';

import { ErrorNotice } from './ErrorNotice';

interface ConfirmActionProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  action: () => Promise<unknown>;
}

/** Asks, acts and closes. If the action fails, the sheet stays and says why. */
export const ConfirmAction = ({ action, children, ...sheetProps }: ConfirmActionProps) => {
  const [error, setError] = useState<unknown>(null);
  return (
    <ConfirmSheet {...sheetProps} onConfirm={() => action().then(sheetProps.onClose, setError)}>
      {children}
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
};
