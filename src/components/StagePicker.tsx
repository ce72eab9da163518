import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';

import type { StageName } from '../domain/models';
import type { StageFormValues } from '../domain/stageForm';
import { spacing } from '../theme';
import { ErrorText } from './ErrorText';
import { StageFields } from './StageFields';
import { StageOption, type StageOptionProps } from './StageOption';

type StageContent = Pick<StageOptionProps, 'title' | 'description' | 'illustration'>;

const STAGE_OPTIONS: (StageContent & { stage: StageName })[] = [
  {
    stage: 'pregnant',
    title: 'I’m pregnant',
    description: 'Week by week, to the birth',
    illustration: 'pregnant',
  },
  {
    stage: 'postpartum',
    title: 'I gave birth',
    description: 'A gentle first year',
    illustration: 'motherAndBaby',
  },
  {
    stage: 'general',
    title: 'I want to get moving',
    description: 'Pick your level',
    illustration: 'strength',
  },
];

/** The stage choice and its fields. Belongs inside a Formik form that holds StageFormValues. */
export function StagePicker() {
  const [{ value }, { error, touched }, { setValue }] = useField<StageFormValues['stage']>('stage');
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Your stage" style={styles.options}>
        {STAGE_OPTIONS.map(({ stage, ...content }) => (
          <StageOption
            key={stage}
            {...content}
            isSelected={stage === value}
            onPress={() => setValue(stage)}
          />
        ))}
        <ErrorText message={touched ? error : undefined} />
      </View>
      <StageFields />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  options: { gap: spacing.sm },
});
