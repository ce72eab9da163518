import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});
