import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { colors } from '../../src/theme';
import { useObservable, type Observable } from '../standIns/observable';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelText({ children }: PropsWithChildren) {
  return <Text style={styles.text}>{children}</Text>;
}

export function PanelSwitch({ label, state }: { label: string; state: Observable<boolean> }) {
  return (
    <View style={styles.row}>
      <PanelText>{label}</PanelText>
      <Switch aria-label={label} value={useObservable(state)} onValueChange={state.set} />
    </View>
  );
}

export function PanelButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.row}>
      <Text style={styles.action}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: 12 },
  title: { color: colors.text, fontWeight: '700', marginBottom: 4 },
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { color: colors.text, flexShrink: 1 },
  action: { color: colors.accent, fontWeight: '600' },
});
