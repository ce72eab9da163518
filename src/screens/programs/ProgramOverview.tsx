import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroImage } from '../../components/HeroImage';
import { ProgressBar } from '../../components/ProgressBar';
import { LEVEL_LABELS } from '../../domain/labels';
import {
  formatDurationRange,
  formatProgramLength,
  getAudienceLabel,
  type ProgramSummary,
} from '../../domain/programSummary';
import { formatCount } from '../../domain/text';
import { useSafetyPeriod } from '../../hooks/useSafety';
import { spacing } from '../../theme';

interface ProgramOverviewProps {
  summary: ProgramSummary;
  children: ReactNode;
}

export function ProgramOverview({ summary, children }: ProgramOverviewProps) {
  const { program, sessions, state, progress } = summary;
  const safetyPeriod = useSafetyPeriod();
  const facts = [
    getAudienceLabel(program, safetyPeriod),
    formatProgramLength(summary),
    LEVEL_LABELS[program.level],
    formatDurationRange(sessions),
  ];
  return (
    <>
      <HeroImage url={program.thumbUrl}>
        <AppText variant="title" role="heading">
          {program.title}
        </AppText>
        <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
      </HeroImage>
      <View style={styles.content}>
        {state !== 'active' && <AppText>{program.description}</AppText>}
        {state !== 'new' && (
          <View style={styles.progress}>
            <View style={styles.progressLabels}>
              <AppText variant="label" style={styles.progressCount}>
                {progress.completedCount} of {formatCount(progress.sessionCount, 'session')}
                {state === 'completed' && ' · Program completed'}
              </AppText>
              <AppText variant="label" color="accent">
                {progress.percent}%
              </AppText>
            </View>
            <ProgressBar label="Program progress" progress={progress.percent / 100} height={8} />
          </View>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  progress: { gap: spacing.xs },
  progressLabels: { flexDirection: 'row', gap: spacing.sm },
  progressCount: { flex: 1 },
});
