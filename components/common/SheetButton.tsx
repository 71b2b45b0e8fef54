import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';

interface SheetButtonProps {
  label: string;
  icon?: IconName;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A small button that opens a sheet. */
export const SheetButton = ({ renderSheet, ...button }: SheetButtonProps) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...button} variant="secondary" size="small" onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
};
