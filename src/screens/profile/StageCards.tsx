import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Thumbnail } from '../../components/Thumbnail';
import { formatLongDate } from '../../domain/dateFormats';
import { describeStageWeek } from '../../domain/home';
import { AUDIENCE_LABELS, LEVEL_LABELS, STAGE_LABELS } from '../../domain/labels';
import type { Audience, Profile, Stage } from '../../domain/models';
import { getGentleModeEndDate } from '../../domain/safety';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import type { IllustrationName } from '../../theme/illustrations';
import type { MemberRecordsProps } from './MemberRecords';

const AUDIENCE_ILLUSTRATIONS: Record<Audience, IllustrationName> = {
  mothers: 'strength',
  fathers: 'father',
  children: 'dancing',
};

function getIllustration(stage: Stage, profile: Profile): IllustrationName {
  if (stage.stage === 'pregnant') return 'pregnant';
  if (stage.stage === 'postpartum') return 'motherAndBaby';
  return AUDIENCE_ILLUSTRATIONS[profile.preferredAudience];
}

/** Leaves the card's whole width to large text. */
function CardImage({ illustration }: { illustration: IllustrationName }) {
  return useHasLargeText() ? null : <Thumbnail illustration={illustration} style={styles.image} />;
}

export function StageCard({ profile, stage, now }: MemberRecordsProps & { now: Date }) {
  const stageWeek = describeStageWeek(stage, now);
  const level = LEVEL_LABELS[profile.level];
  const audience = AUDIENCE_LABELS[profile.preferredAudience].toLowerCase();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.row}>
        <CardImage illustration={getIllustration(stage, profile)} />
        <View style={styles.text}>
          <AppText variant="subheading" role="heading">
            {stageWeek?.title ?? STAGE_LABELS[stage.stage]}
          </AppText>
          <AppText variant="caption" color="body">
            {stageWeek?.detail ?? `${level} · Sessions for ${audience}`}
          </AppText>
        </View>
      </View>
      {stageWeek && <ProgressBar label={stageWeek.title} progress={stageWeek.progress} />}
    </Card>
  );
}

export function GentleModeCard({ stage, onTurnOff }: { stage: Stage; onTurnOff: () => void }) {
  const endDate = getGentleModeEndDate(stage);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CardImage illustration="meditation" />
        <View style={styles.text}>
          <AppText variant="subheading" role="heading">
            Take all the time you need
          </AppText>
        </View>
      </View>
      <AppText>
        We’ll suggest only gentle, low-impact sessions
        {endDate && ` until ${formatLongDate(endDate)}`}. Rest counts too, and your midwife or
        doctor can help you find support.
      </AppText>
      <Button
        variant="secondary"
        size="small"
        label="Turn off gentle suggestions"
        onPress={onTurnOff}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 80, height: 80 },
  text: { flex: 1, gap: spacing.xxs },
});
