import { StyleSheet, View } from 'react-native';

import { describeMembership } from '../../domain/membership';
import type { Entitlement } from '../../domain/models';
import { spacing } from '../../theme';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';

interface MembershipCardProps {
  entitlement: Entitlement;
  onAction(kind: 'subscribe' | 'manage'): void;
}

export function MembershipCard({ entitlement, onAction }: MembershipCardProps) {
  const { title, detail, action } = describeMembership(entitlement);
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={entitlement.status === 'grace' ? 'warning' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color="body">
          {detail}
        </AppText>
      </View>
      <Button
        label={action.label}
        variant="tinted"
        size="small"
        onPress={() => onAction(action.kind)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
