import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox, CHECKBOX_LABEL_OFFSET } from '../../components/Checkbox';
import { FormTextField } from '../../components/FormTextField';
import { PinnedActions } from '../../components/PinnedActions';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StagePicker } from '../../components/StagePicker';
import type { StageFormValues } from '../../domain/stageForm';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOperatorLinks } from '../../hooks/useOperatorLinks';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { spacing } from '../../theme';
import { SubmitButton } from './credentialFields';

export function SignUpDetailsStep({ header }: { header: ReactNode }) {
  const { values, isSubmitting } = useFormikContext<StageFormValues>();
  const [consent, consentMeta, consentHelpers] = useField<boolean>('healthDataConsent');
  const { openPrivacy } = useOperatorLinks();
  const isNarrow = useIsNarrowScreen();
  const scrollRef = useScrollToEnd(Boolean(consentMeta.touched && values.stage) && !isSubmitting);

  return (
    <ScrollScreen
      header={header}
      scrollRef={scrollRef}
      footer={
        <PinnedActions>
          <SubmitButton label="Continue" />
        </PinnedActions>
      }
    >
      <View style={styles.titles}>
        <AppText variant={isNarrow ? 'heading' : 'title'} role="heading">
          Where are you today?
        </AppText>
        <AppText color="muted">We’ll suggest sessions that suit you.</AppText>
      </View>
      <StagePicker />
      <FormTextField
        name="displayName"
        label="First name (optional)"
        icon="person-outline"
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View style={styles.consent}>
        <Checkbox
          label="Fernwell may store my dates, workouts, measurements and photos."
          isChecked={consent.value}
          onChange={(isChecked) => consentHelpers.setValue(isChecked)}
          error={consentMeta.touched ? consentMeta.error : undefined}
        />
        <Button
          label="How we keep them private"
          variant="text"
          size="small"
          style={styles.privacyLink}
          onPress={openPrivacy}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xxs },
  consent: { marginBottom: -spacing.sm },
  privacyLink: {
    alignSelf: 'flex-start',
    marginLeft: CHECKBOX_LABEL_OFFSET,
    marginTop: -spacing.xs,
  },
});
