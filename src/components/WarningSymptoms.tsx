import { StyleSheet, View } from 'react-native';

import type { WarningSymptomsKind } from '../domain/safety';
import { WARNING_SYMPTOMS } from '../domain/safetyCopy';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

export function WarningSymptoms({ kind }: { kind: WarningSymptomsKind }) {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">Stop and call your midwife or doctor if you have:</AppText>
      <View role="list" style={styles.list}>
        {WARNING_SYMPTOMS[kind].map((symptom) => (
          <View key={symptom} role="listitem" style={styles.symptom}>
            <Icon name="alert-circle" size={18} color="warning" />
            <AppText style={styles.symptomText}>{symptom}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">
        If it’s severe or you can’t reach them, call your local emergency number.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  list: { gap: spacing.sm },
  symptom: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  symptomText: { flex: 1 },
});
