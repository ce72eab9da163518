import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { FormFailure } from '../../components/FormFailure';
import { FormTextField } from '../../components/FormTextField';
import { PasswordField } from '../../components/PasswordField';

export function EmailField({ onNext }: { onNext?: () => void }) {
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={onNext ? 'next' : 'send'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext ?? submitForm}
    />
  );
}

export function CredentialFields({ isNewPassword = false }: { isNewPassword?: boolean }) {
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <EmailField onNext={() => passwordRef.current?.focus()} />
      <PasswordField ref={passwordRef} isNew={isNewPassword} />
    </>
  );
}

export function SubmitButton({ label }: { label: string }) {
  const { isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      <FormFailure />
      <Button label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
