import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SessionCard } from '../../components/SessionCard';
import { formatMinutes } from '../../domain/durations';
import { formatCount } from '../../domain/text';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

/** In a shorter window, the card and the keyboard together would cover the thread. */
const MIN_HEIGHT_FOR_CARD = 700;

interface ThreadHeaderProps {
  sessionId: string;
  commentCount: number | undefined;
}

export function ThreadHeader({ sessionId, commentCount }: ThreadHeaderProps) {
  const session = useCatalogueQuery().data?.sessionsById.get(sessionId);
  const { height, fontScale } = useWindowDimensions();
  const title = commentCount ? formatCount(commentCount, 'comment') : 'Comments';

  if (height / fontScale < MIN_HEIGHT_FOR_CARD) {
    const overline = session && (
      <AppText
        variant="caption"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {session.title}
      </AppText>
    );
    return <ScreenHeader title={title} center={overline} />;
  }
  return (
    <>
      <ScreenHeader title={title} />
      {session && (
        <SessionCard
          session={session}
          detail={`with ${session.coachName} · ${formatMinutes(session.durationSec)}`}
          style={styles.card}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
