import { useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import {
  countCompletedInWeek,
  isWeekLocked,
  type ProgramSummary,
} from '../../domain/programSummary';

interface WeekStripProps {
  summary: ProgramSummary;
  selectedWeek: number;
  onSelect: (week: number) => void;
}

export function WeekStrip({ summary, selectedWeek, onSelect }: WeekStripProps) {
  const { weeks, progress } = summary;
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [chipCenters, setChipCenters] = useState<Record<number, number>>({});
  const selectedCenter = chipCenters[selectedWeek];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: false });
  }, [selectedCenter, windowWidth]);

  return (
    <View role="radiogroup" aria-label="Week">
      <ChipRow scrollRef={scrollRef}>
        {weeks.map((programWeek) => {
          const { week, sessions } = programWeek;
          const isLocked = isWeekLocked(summary, week);
          const isCompleted = countCompletedInWeek(programWeek, progress) === sessions.length;
          const labelParts = [
            `Week ${week}`,
            isLocked && 'coming soon',
            isCompleted && 'completed',
          ];
          return (
            <View
              key={week}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipCenters((centers) => ({ ...centers, [week]: layout.x + layout.width / 2 }))
              }
            >
              <Chip
                label={`Week ${week}`}
                accessibilityLabel={labelParts.filter(Boolean).join(', ')}
                icon={isLocked ? 'lock-closed' : undefined}
                trailingIcon={isCompleted ? 'checkmark' : undefined}
                isMuted={isLocked}
                isSelected={week === selectedWeek}
                onPress={() => onSelect(week)}
              />
            </View>
          );
        })}
      </ChipRow>
    </View>
  );
}
