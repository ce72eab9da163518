import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

const LINE_WIDTHS = ['90%', '70%', '85%', '55%'] as const;

/** Rows of an avatar, a name and a line of text. */
export function MemberListSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="35%" height={14} />
            <Skeleton width={width} height={14} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: spacing.sm },
});
