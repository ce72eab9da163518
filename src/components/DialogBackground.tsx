import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisibleDialog } from '../context/DialogContext';
import { sheetRegistry } from './sheetRegistry';

/** Hides `children` from screen readers while a dialog is open; Android ignores `aria-modal`. */
export function DialogBackground({ children }: { children: ReactNode }) {
  const isDialogOpen = useVisibleDialog() !== null;
  // An open sheet is a descendant that draws the dialog itself, so it must not be hidden.
  const isSheetOpen = useSyncExternalStore(
    sheetRegistry.subscribe,
    () => sheetRegistry.getIds().length > 0,
  );
  return (
    <View aria-hidden={isDialogOpen && !isSheetOpen} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
