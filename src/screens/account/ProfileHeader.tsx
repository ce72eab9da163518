import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { LEVEL_LABELS, STAGE_LABELS } from '../../domain/labels';
import type { Profile, Stage } from '../../domain/models';
import { getStageWeek } from '../../domain/stageWeeks';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';

interface ProfileHeaderProps {
  profile: Profile;
  stage: Stage;
  onEdit(): void;
}

export function ProfileHeader({ profile, stage, onEdit }: ProfileHeaderProps) {
  const week = getStageWeek(stage, useNow());
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.header}>
      <Avatar name={profile.displayName} size={isNarrow ? 52 : 64} tone="accent" />
      <View style={styles.text}>
        <AppText variant={isNarrow ? 'subheading' : 'heading'} role="heading" numberOfLines={3}>
          {profile.displayName}
        </AppText>
        <AppText variant="caption">
          {week ? `${STAGE_LABELS[stage.stage]} · week ${week}` : LEVEL_LABELS[profile.level]}
        </AppText>
      </View>
      <IconButton icon="create-outline" label="Edit profile" color="accent" onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: spacing.sm },
  text: { flex: 1 },
});
