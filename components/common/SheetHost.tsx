import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CountSheets = createContext<((change: number) => void) | null>(null);

/** While its caller is mounted, the screens behind the sheets are hidden from screen readers. */
export const useCoverScreens = () => {
  const count = useContext(CountSheets);
  useEffect(() => {
    count?.(1);
    return () => count?.(-1);
  }, [count]);
};

interface SheetHostProps {
  children: ReactNode;
}

/** Sheets are drawn here. Their content sees the providers above this, not those of its screen. */
export const SheetHost = ({ children }: SheetHostProps) => {
  const [openSheets, countSheets] = useReducer((open: number, change: number) => open + change, 0);
  return (
    <CountSheets value={countSheets}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheets > 0} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheets>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
