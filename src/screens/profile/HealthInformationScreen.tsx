import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WarningSymptoms } from '../../components/WarningSymptoms';
import type { WarningSymptomsKind } from '../../domain/safety';
import { HEALTH_DISCLAIMER, HEALTH_GUIDANCE } from '../../domain/safetyCopy';
import { useStageQuery } from '../../hooks/useProfile';
import { useWarningSymptomsKind } from '../../hooks/useSafety';
import type { StackScreenProps } from '../../navigation/types';

const KIND_OPTIONS: { value: WarningSymptomsKind; label: string }[] = [
  { value: 'pregnancy', label: 'In pregnancy' },
  { value: 'postpartum', label: 'After a birth' },
];

export function HealthInformationScreen({ navigation }: StackScreenProps<'HealthInformation'>) {
  const { isPending } = useStageQuery();
  const ownKind = useWarningSymptomsKind();
  const [chosenKind, setChosenKind] = useState<WarningSymptomsKind>('pregnancy');
  const kind = ownKind ?? chosenKind;

  return (
    <ScrollScreen header={<ScreenHeader title="Health information" />}>
      {!isPending && (
        <>
          {!ownKind && (
            <SegmentedControl
              role="tab"
              label="Stage"
              options={KIND_OPTIONS}
              value={kind}
              onChange={setChosenKind}
            />
          )}
          <WarningSymptoms kind={kind} />
          <SectionHeader title="Moving safely" />
          {HEALTH_GUIDANCE[kind].map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          <AppText variant="caption">{HEALTH_DISCLAIMER}</AppText>
          {ownKind && (
            <Button
              variant="secondary"
              label="Update my stage"
              onPress={() => navigation.navigate('Stage', undefined, { pop: true })}
            />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
