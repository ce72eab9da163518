import { Formik } from 'formik';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { showSubmitFailure } from '../../components/FormFailure';
import { useAuthState } from '../../context/AuthContext';
import { signInFormSchema } from '../../domain/authForms';
import { useSignInMutation } from '../../hooks/useAuthentication';
import type { StackScreenProps } from '../../navigation/types';
import { AuthCard } from './AuthCard';
import { CredentialFields, SubmitButton } from './credentialFields';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { cause } = useAuthState();
  const signIn = useSignInMutation();
  const subtitle =
    cause === 'session_expired'
      ? 'Please sign in again. Your changes are safe on this phone.'
      : 'Pick up where you left off.';

  return (
    <Formik
      initialValues={{ email: '', password: '' }}
      validationSchema={signInFormSchema}
      onSubmit={(values, helpers) =>
        signIn
          .mutateAsync({ email: values.email.trim(), password: values.password })
          .catch((error) => showSubmitFailure(error, values, helpers))
      }
    >
      {({ values }) => (
        <AuthCard title="Welcome back" subtitle={subtitle}>
          <CredentialFields />
          <SubmitButton label="Sign in" />
          <View>
            <Button
              label="Forgot your password?"
              variant="text"
              onPress={() => navigation.navigate('PasswordReset', { email: values.email.trim() })}
            />
            <Button
              label="Create an account"
              variant="text"
              onPress={() => navigation.replace('SignUp')}
            />
          </View>
        </AuthCard>
      )}
    </Formik>
  );
}
