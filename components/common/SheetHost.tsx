import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

interface SheetHostProps {
  children: ReactNode;
}

/** Sheets are drawn here. Their content sees the providers above this, not those of its screen. */
export const SheetHost = ({ children }: SheetHostProps) => (
  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
);
