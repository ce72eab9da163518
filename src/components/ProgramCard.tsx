import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { describeProgram, getAudienceLabel, type ProgramSummary } from '../domain/programSummary';
import { useHasAccess } from '../hooks/useEntitlement';
import { useSafetyPeriod } from '../hooks/useSafety';
import { colors, radii, spacing } from '../theme';
import { Badge } from './Badge';
import { ImageCaption } from './ImageCaption';
import { ProgressBar } from './ProgressBar';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

export const PROGRAM_CARD_HEIGHT = 196;

interface ProgramCardProps {
  summary: ProgramSummary;
  overline?: string;
  /** Replaces the audience tag. */
  tag?: string;
  /** Replaces opening Program detail. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ProgramCard({
  summary,
  overline,
  tag: customTag,
  onPress,
  style,
}: ProgramCardProps) {
  const navigation = useNavigation();
  const hasAccess = useHasAccess();
  const { program, state, progress } = summary;
  const safetyPeriod = useSafetyPeriod();
  const tag = customTag ?? getAudienceLabel(program, safetyPeriod);
  const description = describeProgram(summary);
  const labelParts = [program.title, overline, tag, description, !hasAccess && 'Locked'];
  const openProgram = () => navigation.navigate('ProgramDetail', { programId: program.id });

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress ?? openProgram}
      style={style}
    >
      <Thumbnail url={program.thumbUrl} style={styles.card}>
        <View style={styles.badges}>
          {tag ? <Badge tone="overlay" label={tag} /> : null}
          {!hasAccess && <Badge tone="overlay" icon="lock-closed" label="Locked" />}
          {hasAccess && state === 'completed' && (
            <Badge tone="overlay" icon="checkmark-circle" label="Completed" />
          )}
        </View>
        <ImageCaption overline={overline} title={program.title} detail={description}>
          {state === 'active' && (
            <ProgressBar
              label={`${program.title} progress`}
              progress={progress.percent / 100}
              style={styles.progress}
            />
          )}
        </ImageCaption>
      </Thumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: PROGRAM_CARD_HEIGHT,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: 0,
  },
  progress: { marginTop: spacing.xs },
});
