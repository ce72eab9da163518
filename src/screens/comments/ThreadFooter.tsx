import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PinnedActions } from '../../components/PinnedActions';
import { Skeleton } from '../../components/Skeleton';
import { hasAccess } from '../../domain/access';
import type { Comment } from '../../domain/models';
import { useStoredDraftQuery } from '../../hooks/useCommentDraft';
import { useEntitlementQuery } from '../../hooks/useEntitlement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radii, sizes } from '../../theme';
import { Composer } from './Composer';

interface ThreadProps {
  sessionId: string;
  comments: Comment[];
}

/** The composer, or the reason why the member cannot post. */
export function ThreadFooter({ isClosed, ...threadProps }: ThreadProps & { isClosed: boolean }) {
  const navigation = useNavigation();
  const entitlement = useEntitlementQuery().data;
  const hasLargeText = useHasLargeText();

  if (isClosed) {
    return (
      <PinnedActions>
        <AppText variant="caption" align="center">
          This session is no longer available, so its comments are closed.
        </AppText>
      </PinnedActions>
    );
  }
  if (entitlement && !hasAccess(entitlement)) {
    return (
      <PinnedActions direction={hasLargeText ? 'column' : 'row'}>
        <AppText variant="caption" color="body" style={styles.prompt}>
          You can read along. Posting comes with a membership.
        </AppText>
        <Button
          size="small"
          label={entitlement.isTrialAvailable ? 'Try it free' : 'Subscribe'}
          onPress={() => navigation.navigate('Paywall')}
          style={!hasLargeText && styles.button}
        />
      </PinnedActions>
    );
  }
  return <RestoredComposer {...threadProps} />;
}

function RestoredComposer({ sessionId, comments }: ThreadProps) {
  const { data: storedDraft = null, isPending } = useStoredDraftQuery(sessionId);
  if (isPending) {
    return (
      <PinnedActions>
        <Skeleton height={sizes.input} radius={radii.pill} />
      </PinnedActions>
    );
  }
  return <Composer sessionId={sessionId} comments={comments} storedDraft={storedDraft} />;
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
  button: { alignSelf: 'center' },
});
