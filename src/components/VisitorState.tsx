import { useNavigation } from '@react-navigation/native';

import type { IllustrationName } from '../theme/illustrations';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface VisitorStateProps {
  title: string;
  message: string;
  illustration?: IllustrationName;
}

/** Replaces content that needs an account. */
export function VisitorState({ illustration = 'balance', ...text }: VisitorStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...text}
      illustration={illustration}
      action={{
        label: 'Create my account',
        variant: 'primary',
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <Button variant="text" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
