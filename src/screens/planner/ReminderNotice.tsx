import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { PlanEntry } from '../../domain/plans';
import { useHasAccess } from '../../hooks/useEntitlement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNow } from '../../hooks/useNow';
import {
  useEnableRemindersMutation,
  useReminderPermissionQuery,
} from '../../hooks/useReminderPermission';
import { spacing } from '../../theme';

/** Says why the reminders that she asked for will not come, if they will not. */
export function ReminderNotice({ entries }: { entries: readonly PlanEntry[] }) {
  const navigation = useNavigation();
  const now = useNow();
  const hasAccess = useHasAccess();
  const { data: hasPermission } = useReminderPermissionQuery();
  const enableReminders = useEnableRemindersMutation();

  const hasPendingReminder = entries.some(
    ({ plan, status }) => status === 'planned' && plan.reminderMin > 0 && new Date(plan.at) > now,
  );
  if (!hasPendingReminder) return null;
  if (!hasAccess) {
    return (
      <Notice
        message="Reminders are paused until you subscribe."
        action={{ label: 'Subscribe', onPress: () => navigation.navigate('Paywall') }}
      />
    );
  }
  if (hasPermission !== false) return null;
  return (
    <Notice
      message="Reminders are off on this phone."
      action={{ label: 'Turn on', onPress: () => enableReminders.mutate() }}
    />
  );
}

function Notice({ message, action }: { message: string; action: ButtonProps }) {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={[styles.notice, !hasLargeText && styles.row]}>
      <View style={[styles.row, styles.message]}>
        <Icon name="notifications-off-outline" size={20} color="warning" />
        <AppText variant="caption" color="body" style={styles.message}>
          {message}
        </AppText>
      </View>
      <Button variant="text" size="small" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1 },
});
