import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each change of `message` on the focused iOS screen. `aria-live` works only on Android. */
export function useLiveRegionAnnouncement(message: string | undefined): void {
  const navigation = useNavigation();
  const previousMessageRef = useRef(message);
  useEffect(() => {
    const hasChanged = message !== previousMessageRef.current;
    previousMessageRef.current = message;
    if (Platform.OS === 'ios' && hasChanged && message && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
