import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Session } from '../domain/models';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable, type TouchableProps } from './Touchable';

interface SessionCardProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  /** Undefined for a record whose session is not in the stored catalogue. */
  session: Pick<Session, 'title' | 'listThumbUrl'> | undefined;
  overline?: string;
  detail?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable card, and may be a control; `null` removes it. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SessionCard({
  session,
  overline,
  detail,
  onPress,
  trailing,
  style,
  ...touchableProps
}: SessionCardProps) {
  const hasLargeText = useHasLargeText();
  const title = session?.title ?? 'Session';
  const content = (
    <>
      {!hasLargeText && (
        <Thumbnail
          url={session?.listThumbUrl}
          illustration={session ? undefined : 'stretch'}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" color="accent">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
    </>
  );
  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable
          aria-label={[overline, title, detail].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.body}
          {...touchableProps}
        >
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: spacing.sm },
  thumbnail: { width: 76, height: 58 },
  text: { flex: 1, gap: spacing.xxs },
  trailing: { paddingRight: spacing.sm },
});
