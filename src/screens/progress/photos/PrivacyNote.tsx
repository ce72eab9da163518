import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';

export function PrivacyNote() {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed" size={14} color="muted" />
      <AppText variant="caption" style={styles.text}>
        Only you can see your photos.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
