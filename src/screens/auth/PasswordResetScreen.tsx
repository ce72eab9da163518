import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { showSubmitFailure } from '../../components/FormFailure';
import { PasswordField } from '../../components/PasswordField';
import { useToast } from '../../context/ToastContext';
import {
  resetCodeFormSchema,
  resetEmailFormSchema,
  resetPasswordFormSchema,
} from '../../domain/authForms';
import { usePasswordResetMutation, useResetCodeMutation } from '../../hooks/useAuthentication';
import type { StackScreenProps } from '../../navigation/types';
import type { PasswordResetRequest } from '../../services/api/accountApi';
import { getFieldMessages } from '../../services/api/apiError';
import { AuthCard } from './AuthCard';
import { CodeField } from './CodeField';
import { EmailField, SubmitButton } from './credentialFields';
import { StepHeader } from './StepHeader';

const STEPS = ['email', 'code', 'password'] as const;
type Step = (typeof STEPS)[number];

const STEP_SCHEMAS = {
  email: resetEmailFormSchema,
  code: resetCodeFormSchema,
  password: resetPasswordFormSchema,
};

export function PasswordResetScreen({ route }: StackScreenProps<'PasswordReset'>) {
  const [step, setStep] = useState<Step>('email');
  const requestCode = useResetCodeMutation();
  const resetPassword = usePasswordResetMutation();
  const { showToast, showError } = useToast();

  async function submitStep(
    values: PasswordResetRequest,
    helpers: FormikHelpers<PasswordResetRequest>,
  ) {
    const email = values.email.trim();
    helpers.setStatus(undefined);
    try {
      if (step === 'password') {
        await resetPassword.mutateAsync({ ...values, email });
        showToast({ message: 'Your new password is saved.' });
        return;
      }
      if (step === 'email') await requestCode.mutateAsync(email);
      void helpers.setTouched({}, false);
      setStep(step === 'email' ? 'code' : 'password');
    } catch (error) {
      // The server checks the code together with the new password.
      if (getFieldMessages(error, ['code']).code) setStep('code');
      showSubmitFailure(error, values, helpers);
    }
  }

  function resendCode(email: string) {
    requestCode.mutate(email, {
      onSuccess: () => showToast({ message: 'A new code is on its way.' }),
      onError: showError,
    });
  }

  const header = (
    <StepHeader
      stepNumber={STEPS.indexOf(step) + 1}
      onPreviousStep={() => setStep(step === 'password' ? 'code' : 'email')}
    />
  );

  return (
    <Formik
      initialValues={{ email: route.params?.email ?? '', code: '', password: '' }}
      validationSchema={STEP_SCHEMAS[step]}
      onSubmit={submitStep}
    >
      {({ values }) =>
        ({
          email: (
            <AuthCard
              header={header}
              title="Forgot your password?"
              subtitle="It happens. We’ll email you a code."
            >
              <EmailField />
              <SubmitButton label="Send my code" />
            </AuthCard>
          ),
          code: (
            <AuthCard
              header={header}
              title="Check your email"
              subtitle={`If ${values.email.trim()} has an account, a code is on its way.`}
            >
              <CodeField />
              <SubmitButton label="Continue" />
              <Button
                label="Send a new code"
                variant="text"
                isLoading={requestCode.isPending}
                onPress={() => resendCode(values.email.trim())}
              />
            </AuthCard>
          ),
          password: (
            <AuthCard
              header={header}
              title="Choose a new password"
              subtitle="You’ll be signed out on your other phones."
            >
              <PasswordField label="New password" isNew />
              <SubmitButton label="Save and sign in" />
            </AuthCard>
          ),
        })[step]
      }
    </Formik>
  );
}
