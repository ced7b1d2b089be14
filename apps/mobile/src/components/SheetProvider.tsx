import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from './InertView';

/** The ids of the open sheets, from back to front, and their setter. */
const SheetStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

/** Hosts the sheets, and makes its children inert while one is open: Android ignores `aria-modal`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        <InertView isInert={sheetIds.length > 0} style={styles.screens}>
          {children}
        </InertView>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Puts the calling sheet on the stack while it is mounted. */
export function useSheetStack() {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires a SheetProvider');
  const [sheetIds, setSheetIds] = sheetStack;
  const id = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(id) };
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
