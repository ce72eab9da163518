import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ProgramCard } from '../../components/ProgramCard';
import { SectionHeader } from '../../components/SectionHeader';
import type { ProgramSummary } from '../../domain/programSummary';
import { spacing } from '../../theme';
import { Carousel } from './Carousel';

interface ProgramCarouselProps {
  title: string;
  summaries: readonly ProgramSummary[];
}

export function ProgramCarousel({ title, summaries }: ProgramCarouselProps) {
  const navigation = useNavigation();
  const [firstSummary] = summaries;
  if (!firstSummary) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        action={{
          label: 'See all',
          accessibilityLabel: 'See all programs',
          onPress: () => navigation.navigate('Tabs', { screen: 'Programs' }),
        }}
      />
      {summaries.length === 1 ? (
        <ProgramCard summary={firstSummary} />
      ) : (
        <Carousel>
          {summaries.map((summary) => (
            <ProgramCard key={summary.program.id} summary={summary} style={styles.card} />
          ))}
        </Carousel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  card: { width: 268 },
});
