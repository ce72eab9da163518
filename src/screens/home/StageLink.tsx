import { useNavigation } from '@react-navigation/native';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { describeStageWeek } from '../../domain/home';
import type { Stage } from '../../domain/models';
import { getWarningSymptomsKind } from '../../domain/safety';

/** Links to the stage's actions and warning symptoms; renders nothing for general fitness. */
export function StageLink({ stage, now }: { stage: Stage; now: Date }) {
  const navigation = useNavigation();
  const kind = getWarningSymptomsKind(stage, now);
  if (!kind) return null;
  const stageWeek = describeStageWeek(stage, now);
  return (
    <SettingsGroup>
      <SettingsRow
        icon="leaf"
        label={kind === 'loss' ? 'Gentle suggestions are on' : 'My stage'}
        description={stageWeek?.detail}
        onPress={() => navigation.navigate('Stage')}
      />
      <SettingsRow
        icon="medkit"
        label="When to stop and call"
        onPress={() => navigation.navigate('HealthInformation')}
      />
    </SettingsGroup>
  );
}
