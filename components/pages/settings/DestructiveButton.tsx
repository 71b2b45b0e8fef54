import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmAction } from '@/components/layout/ConfirmAction';

interface DestructiveButtonProps {
  label: string;
  question: string;
  message: string;
  action: () => Promise<unknown>;
  children?: ReactNode;
}

/** A button that asks before it acts. */
export const DestructiveButton = ({ label, question, ...confirmProps }: DestructiveButtonProps) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={label} variant="caution" size="small" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmAction
          {...confirmProps}
          destructive
          title={question}
          confirmLabel={label}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
