import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';
import type { Session } from '../domain/models';
import { useAttemptSave } from '../hooks/useAttemptSave';
import { useFavourite } from '../hooks/useFavourite';
import { IconButton, type IconButtonVariant } from './IconButton';

interface FavouriteButtonProps {
  session: Pick<Session, 'id' | 'title'>;
  variant?: IconButtonVariant;
  /** Offers Undo after a removal, for a list from which the session then disappears. */
  hasUndo?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({
  session,
  variant = 'plain',
  hasUndo,
  style,
}: FavouriteButtonProps) {
  const navigation = useNavigation();
  const account = useAccount();
  const { showToast } = useToast();
  const attemptSave = useAttemptSave();
  const { isFavourite, setIsFavourite } = useFavourite(session.id);

  async function saveFavourite(shouldBeFavourite: boolean) {
    const isSaved = await attemptSave(() => setIsFavourite(shouldBeFavourite));
    if (isSaved && hasUndo && !shouldBeFavourite) {
      showToast({
        message: 'Removed from your favourites',
        action: { label: 'Undo', onPress: () => saveFavourite(true) },
      });
    }
  }

  function handlePress() {
    if (!account) {
      showToast({
        kind: 'information',
        message: 'Create an account to keep your favourites.',
        action: { label: 'Sign up', onPress: () => navigation.navigate('SignUp') },
      });
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    void saveFavourite(!isFavourite);
  }

  const outlineColor = variant === 'plain' ? 'muted' : 'text';
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={
        isFavourite
          ? `Remove ${session.title} from favourites`
          : `Add ${session.title} to favourites`
      }
      variant={variant}
      color={isFavourite ? 'accent' : outlineColor}
      onPress={handlePress}
      style={style}
    />
  );
}
