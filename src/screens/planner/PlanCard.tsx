import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SessionCard } from '../../components/SessionCard';
import { toCalendarDate } from '../../domain/calendarDates';
import { formatClockTime, formatShortDate } from '../../domain/dateFormats';
import { formatMinutes } from '../../domain/durations';
import type { PlanEntry } from '../../domain/plans';
import { useHasAccess } from '../../hooks/useEntitlement';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useSessionLocks } from '../../hooks/useSessionLocks';
import { sizes, spacing } from '../../theme';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';
import type { PlanActions } from './usePlanActions';

interface PlanCardProps {
  entry: PlanEntry;
  actions: PlanActions;
}

/** `lateOpeningDate` is set when the session opens after its plan, as after a change of due date. */
function describeStatus({ session, status }: PlanEntry, lateOpeningDate: string | null): string {
  if (status === 'done') return 'Done';
  if (!session.published) return 'No longer available';
  if (lateOpeningDate) return `Opens ${formatShortDate(lateOpeningDate)}`;
  return status === 'missed' ? 'Missed' : formatMinutes(session.durationSec);
}

export function PlanCard({ entry, actions }: PlanCardProps) {
  const { plan, session, status } = entry;
  const { uses24HourClock } = useLocale();
  const opensOn = useSessionLocks().get(session.id);
  const lateOpeningDate = opensOn && opensOn > toCalendarDate(plan.at) ? opensOn : null;

  const doneAction: SwipeAction = {
    label: 'Done',
    icon: 'checkmark',
    onPress: () => actions.markDone(entry),
  };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => actions.deletePlan(entry),
  };
  const swipeActions = status === 'done' ? [deleteAction] : [doneAction, deleteAction];

  function renderCard(isRevealed: boolean) {
    function runAction(name: keyof PlanActions) {
      if (!isRevealed) actions[name](entry);
    }
    return (
      <SessionCard
        session={session}
        detail={`${formatClockTime(plan.at, uses24HourClock)} · ${describeStatus(entry, lateOpeningDate)}`}
        onPress={() => runAction('openMenu')}
        accessibilityActions={swipeActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          swipeActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        trailing={
          <MainAction entry={entry} isLocked={lateOpeningDate !== null} onAction={runAction} />
        }
      />
    );
  }

  return <SwipeableRow actions={swipeActions} renderContent={renderCard} />;
}

interface MainActionProps {
  entry: PlanEntry;
  isLocked: boolean;
  onAction: (name: keyof PlanActions) => void;
}

function MainAction({ entry, isLocked, onAction }: MainActionProps) {
  const { plan, session, status } = entry;
  const hasAccess = useHasAccess();
  const isDue = toCalendarDate(plan.at) <= toCalendarDate(useNow());

  if (status === 'done') {
    return (
      <View style={styles.doneMark}>
        <Icon name="checkmark-circle" size={24} color="accent" />
      </View>
    );
  }
  if (session.published && (status === 'missed' || isLocked)) {
    return (
      <Button
        variant="tinted"
        size="small"
        label="Move it"
        accessibilityLabel={`Move it: ${session.title}`}
        onPress={() => onAction('editPlan')}
        style={styles.moveButton}
      />
    );
  }
  if (session.published && isDue) {
    return (
      <IconButton
        icon={hasAccess ? 'play' : 'lock-closed'}
        variant="accent"
        label={`Play ${session.title}`}
        onPress={() => onAction('playPlan')}
      />
    );
  }
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      color="muted"
      label={`Options for ${session.title}`}
      onPress={() => onAction('openMenu')}
    />
  );
}

const styles = StyleSheet.create({
  moveButton: { paddingHorizontal: spacing.sm },
  doneMark: { width: sizes.touchTarget, alignItems: 'center' },
});
