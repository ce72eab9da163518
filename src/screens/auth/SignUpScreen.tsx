import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { showSubmitFailure } from '../../components/FormFailure';
import { createSignUpDetailsSchema, newCredentialsFormSchema } from '../../domain/authForms';
import { EMPTY_STAGE_FORM_VALUES, parseStageForm } from '../../domain/stageForm';
import { useSignUpMutation } from '../../hooks/useAuthentication';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../navigation/types';
import { getFieldMessages } from '../../services/api/apiError';
import { AuthCard } from './AuthCard';
import { CredentialFields, SubmitButton } from './credentialFields';
import { SignUpDetailsStep } from './SignUpDetailsStep';
import { StepHeader } from './StepHeader';

const INITIAL_VALUES = {
  ...EMPTY_STAGE_FORM_VALUES,
  email: '',
  password: '',
  displayName: '',
  healthDataConsent: false,
};

type SignUpValues = typeof INITIAL_VALUES;

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>) {
  const [step, setStep] = useState<'credentials' | 'details'>('credentials');
  const signUp = useSignUpMutation();
  const now = useNow();

  async function submitStep(values: SignUpValues, helpers: FormikHelpers<SignUpValues>) {
    helpers.setStatus(undefined);
    if (step === 'credentials') {
      void helpers.setTouched({}, false);
      setStep('details');
      return;
    }
    try {
      await signUp.mutateAsync({
        ...parseStageForm(values),
        email: values.email.trim(),
        password: values.password,
        displayName: values.displayName.trim(),
        healthDataConsent: values.healthDataConsent,
      });
    } catch (error) {
      const { email, password } = getFieldMessages(error, ['email', 'password']);
      if (email || password) setStep('credentials');
      showSubmitFailure(error, values, helpers);
    }
  }

  const header = (
    <StepHeader
      stepNumber={step === 'credentials' ? 1 : 2}
      onPreviousStep={() => setStep('credentials')}
    />
  );

  return (
    <Formik
      initialValues={INITIAL_VALUES}
      validationSchema={
        step === 'credentials' ? newCredentialsFormSchema : createSignUpDetailsSchema(now)
      }
      onSubmit={submitStep}
    >
      {step === 'credentials' ? (
        <AuthCard header={header} title="Create your account" subtitle="It takes about a minute.">
          <CredentialFields isNewPassword />
          <SubmitButton label="Continue" />
          <Button
            label="I already have an account"
            variant="text"
            onPress={() => navigation.replace('SignIn')}
          />
        </AuthCard>
      ) : (
        <SignUpDetailsStep header={header} />
      )}
    </Formik>
  );
}
