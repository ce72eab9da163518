import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVisibleDialog } from '../context/DialogContext';

/** Hides `children` from screen readers while a dialog is open; Android ignores `aria-modal`. */
export function DialogBackground({ children }: { children: ReactNode }) {
  const isDialogOpen = useVisibleDialog() !== null;
  return (
    <View aria-hidden={isDialogOpen} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
