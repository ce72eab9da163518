import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '../../domain/calendarDates';
import type { Stage } from '../../domain/models';
import { isPastDueDate, isPostnatalCheckDue } from '../../domain/safety';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useDocumentQuery, useDocumentStore } from '../../hooks/useDocuments';
import { useStageActions } from '../../hooks/useStageActions';
import type { Collection } from '../../services/database/documentStore';
import { spacing } from '../../theme';

const SNOOZE_DAYS = 3;
const SNOOZED_PROMPTS: Collection<{ until: CalendarDate }> = {
  name: 'snoozedPrompts',
  scope: 'account',
};

/** Asks about a passed due date or the postnatal check; renders nothing at other times. */
export function StagePrompt({ stage, now }: { stage: Stage; now: Date }) {
  const navigation = useNavigation();
  const { setPostnatalCheck } = useStageActions();

  if (isPastDueDate(stage, now)) {
    return (
      <Prompt
        id="dueDate"
        now={now}
        title="Has anything changed?"
        message="Your due date has passed. There’s no rush: tell us whenever you like."
        action={{ label: 'Update my stage', onPress: () => navigation.navigate('Stage') }}
      />
    );
  }
  if (isPostnatalCheckDue(stage, now)) {
    return (
      <Prompt
        id="postnatalCheck"
        now={now}
        title="Have you had your postnatal check?"
        message="Once your midwife or doctor is happy, we’ll suggest more than recovery sessions."
        action={{ label: 'Yes, I’ve had it', onPress: () => setPostnatalCheck(true) }}
      />
    );
  }
  return null;
}

interface PromptProps {
  id: string;
  now: Date;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

function Prompt({ id, now, title, message, action }: PromptProps) {
  const store = useDocumentStore(SNOOZED_PROMPTS);
  const attemptSave = useAttemptSave();
  const { data: snooze, isPending } = useDocumentQuery(SNOOZED_PROMPTS, id);
  const today = toCalendarDate(now);
  if (isPending || (snooze && today < snooze.until)) return null;

  const snoozePrompt = () =>
    attemptSave(async () =>
      store?.put(SNOOZED_PROMPTS, { until: addCalendarDays(today, SNOOZE_DAYS) }, id),
    );

  return (
    <Card variant="hero" style={styles.card}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      <AppText>{message}</AppText>
      <View style={styles.actions}>
        <Button size="small" {...action} />
        <Button size="small" variant="text" label="Not yet" onPress={snoozePrompt} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
});
