import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectHomePrograms } from '../domain/home';
import { formatCount } from '../domain/text';
import { useAttemptSave } from '../hooks/useAttemptSave';
import { useDocumentsQuery, useDocumentStore } from '../hooks/useDocuments';
import { PENDING_CELEBRATIONS } from '../hooks/useEnrollmentCompletion';
import type { ProgramsData } from '../hooks/usePrograms';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconCircle } from './IconCircle';
import { ProgramCard } from './ProgramCard';
import { Sheet } from './Sheet';

/** Celebrates a finished program once, when the enclosing screen is next in front. */
export function ProgramCelebration({ data: { summaries, context } }: { data: ProgramsData }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const store = useDocumentStore(PENDING_CELEBRATIONS);
  const attemptSave = useAttemptSave();
  const [isClosing, setIsClosing] = useState(false);
  const completed = useDocumentsQuery(PENDING_CELEBRATIONS)
    .data?.map(({ programId }) => summaries.get(programId))
    .find((summary) => summary?.state === 'completed');
  if (!completed) return null;

  const { program, progress } = completed;
  const [nextProgram] = selectHomePrograms(summaries, context).recommended;
  const title = `You finished ${program.title}`;
  const closeSheet = () => setIsClosing(true);

  function openProgram(programId: string) {
    closeSheet();
    navigation.navigate('ProgramDetail', { programId });
  }

  async function removeCelebration() {
    const isRemoved = await attemptSave(async () =>
      store?.remove(PENDING_CELEBRATIONS, program.id),
    );
    if (isRemoved) setIsClosing(false);
  }

  return (
    <Sheet
      isVisible={isFocused && !isClosing}
      onClose={closeSheet}
      onDismissed={removeCelebration}
      title={title}
      isTitleHidden
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <FadeIn style={styles.message}>
        <IconCircle icon="trophy" size={72} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText align="center">
            {formatCount(progress.sessionCount, 'session')}, all yours. Well done.
          </AppText>
        </View>
      </FadeIn>
      {nextProgram && (
        <ProgramCard
          summary={nextProgram}
          overline="When you’re ready"
          onPress={() => openProgram(nextProgram.program.id)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
