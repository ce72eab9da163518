import { useState } from 'react';
import { type ScrollViewProps, SectionList, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/SessionRow';
import { formatShortDate } from '../../domain/dateFormats';
import { ACTIVITY_LABELS, formatEquipment } from '../../domain/labels';
import type { Session } from '../../domain/models';
import type { ProgramWeek } from '../../domain/programProgress';
import {
  countCompletedInWeek,
  isWeekLocked,
  type ProgramSummary,
} from '../../domain/programSummary';
import type { RecommendationContext } from '../../domain/recommendations';
import { getWeekOpeningDate } from '../../domain/stageWeeks';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { sizes, spacing } from '../../theme';
import { ProgramOverview } from './ProgramOverview';
import { WeekStrip } from './WeekStrip';

interface ProgramSessionListProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
> {
  summary: ProgramSummary;
  context: RecommendationContext;
}

/** The program's overview, then its sessions from the selected week onwards. */
export function ProgramSessionList({
  summary,
  context: { stage, now },
  ...scrollProps
}: ProgramSessionListProps) {
  const { program, weeks, state, progress, currentWeek, nextStep } = summary;
  const refreshAll = useRefreshAll();
  const [chosenWeek, setChosenWeek] = useState<number | null>(null);
  const defaultWeek = weeks.findLast(({ week }) => week <= (currentWeek ?? nextStep?.week ?? 1));
  const selectedWeek = chosenWeek ?? (defaultWeek ?? weeks[0])?.week ?? 1;
  const hasSeveralWeeks = weeks.length > 1;

  function describeWeek(programWeek: ProgramWeek): string {
    const { week, sessions } = programWeek;
    const openingDate = isWeekLocked(summary, week) && stage && getWeekOpeningDate(stage, week);
    if (openingDate) return `Opens on ${formatShortDate(openingDate, now)}`;
    const parts = [
      week === currentWeek && 'This week',
      state !== 'new' &&
        `${countCompletedInWeek(programWeek, progress)} of ${sessions.length} done`,
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function renderSession(session: Session) {
    const isCompleted = progress.completedSessionIds.has(session.id);
    const isNext = nextStep?.type === 'next' && nextStep.session.id === session.id;
    const details = `${ACTIVITY_LABELS[session.activity]} · ${formatEquipment(session.equipment)}`;
    return (
      <View style={styles.inset}>
        <SessionRow
          session={session}
          programId={program.id}
          detailLines={isCompleted ? [details, 'Completed'] : [details]}
          highlight={isNext ? 'Up next' : undefined}
          trailing={
            <View style={styles.status}>
              {isCompleted ? (
                <Icon name="checkmark-circle" size={24} color="accent" />
              ) : (
                <Icon name="chevron-forward" size={18} color="muted" />
              )}
            </View>
          }
        />
      </View>
    );
  }

  return (
    <SectionList
      {...scrollProps}
      sections={weeks
        .filter(({ week }) => week >= selectedWeek)
        .map((programWeek) => ({
          key: String(programWeek.week),
          data: programWeek.sessions,
          programWeek,
        }))}
      renderItem={({ item }) => renderSession(item)}
      renderSectionHeader={({ section: { programWeek } }) =>
        hasSeveralWeeks ? (
          <View style={[styles.inset, styles.weekHeader]}>
            <SectionHeader title={`Week ${programWeek.week}`} detail={describeWeek(programWeek)} />
          </View>
        ) : null
      }
      ListHeaderComponent={
        <ProgramOverview summary={summary}>
          {hasSeveralWeeks && (
            <WeekStrip summary={summary} selectedWeek={selectedWeek} onSelect={setChosenWeek} />
          )}
        </ProgramOverview>
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={6}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh isFullBleed onRefresh={refreshAll} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  inset: { paddingHorizontal: spacing.gutter },
  weekHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  status: { width: sizes.touchTarget, alignItems: 'center' },
});
