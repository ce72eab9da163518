import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useConnectionNotice } from '../hooks/useConnectionNotice';
import { useLiveRegionAnnouncement } from '../hooks/useLiveRegionAnnouncement';
import { useRestartPhotoUploads } from '../hooks/usePhotoUploads';
import { useSyncStatus } from '../hooks/useSync';
import { radii, spacing, tints } from '../theme';
import { AnimatedHeight } from './AnimatedHeight';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const NOTICE_ICONS = {
  offline: { name: 'cloud-offline-outline', color: 'muted' },
  unreachable: { name: 'cloud-offline-outline', color: 'warning' },
  rejected: { name: 'alert-circle-outline', color: 'warning' },
  waiting: { name: 'cloud-upload-outline', color: 'muted' },
} as const;

/** Takes its own space in the layout, so it covers nothing, and animates that space's height. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const notice = useConnectionNotice();
  const { retry: restartSync } = useSyncStatus();
  const restartPhotoUploads = useRestartPhotoUploads();
  const isRedundant = notice?.kind === 'rejected' && route.name === 'SyncIssues';

  useLiveRegionAnnouncement(notice?.message);

  function handleRetry() {
    restartSync();
    restartPhotoUploads();
  }

  return (
    <AnimatedHeight>
      {notice && !isRedundant && (
        <View style={styles.banner}>
          <Icon {...NOTICE_ICONS[notice.kind]} size={16} />
          <AppText
            variant="label"
            color="body"
            role="status"
            aria-live="polite"
            style={styles.message}
          >
            {notice.message}
          </AppText>
          {notice.kind === 'unreachable' && (
            <Button
              variant="text"
              size="small"
              label="Retry"
              accessibilityLabel="Retry sync"
              onPress={handleRetry}
            />
          )}
          {notice.kind === 'rejected' && (
            <Button
              variant="text"
              size="small"
              label="Review"
              onPress={() => navigation.navigate('SyncIssues')}
            />
          )}
        </View>
      )}
    </AnimatedHeight>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: 4,
    paddingHorizontal: 12,
    borderRadius: radii.sm,
    backgroundColor: tints.muted,
  },
  message: { flex: 1, paddingVertical: 7 },
});
