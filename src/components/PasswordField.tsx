import { useFormikContext } from 'formik';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { PASSWORD_MIN_LENGTH } from '../domain/authForms';
import { FormTextField } from './FormTextField';

interface PasswordFieldProps {
  label?: string;
  isNew?: boolean;
  ref?: Ref<TextInput>;
}

/** The `password` field of the enclosing form; its return key submits. */
export function PasswordField({ label = 'Password', isNew = false, ref }: PasswordFieldProps) {
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      ref={ref}
      name="password"
      label={label}
      icon="lock-closed-outline"
      isPassword
      hint={isNew ? `At least ${PASSWORD_MIN_LENGTH} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={submitForm}
    />
  );
}
