import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { RecordsPlaceholder } from '../../../components/RecordsPlaceholder';
import {
  listVisibleFields,
  listVisibleMeasurements,
  MEASUREMENT_LABELS,
  type MeasurementField,
  type MeasurementPreferences,
} from '../../../domain/measurements';
import type { Measurement } from '../../../domain/models';
import { useProfileQuery } from '../../../hooks/useProfile';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { spacing } from '../../../theme';
import { ProgressList } from '../ProgressList';
import { MeasurementRow } from './MeasurementRow';
import { TrendCard } from './TrendCard';

export function MeasurementsTab({ onAdd }: { onAdd: () => void }) {
  const measurementsQuery = useRecordsQuery('measurements');
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const measurements = useMemo(
    () => (profile ? listVisibleMeasurements(measurementsQuery.data ?? [], profile) : []),
    [measurementsQuery.data, profile],
  );

  return (
    <ProgressList
      data={measurements}
      keyExtractor={(measurement) => measurement.id}
      renderItem={({ item, index }) =>
        profile ? (
          <MeasurementRow
            measurement={item}
            preferences={profile}
            isFirst={index === 0}
            isLast={index === measurements.length - 1}
          />
        ) : null
      }
      ListHeaderComponent={
        profile && measurements.length > 0 ? (
          <TrendSection measurements={measurements} preferences={profile} />
        ) : null
      }
      ListEmptyComponent={
        <RecordsPlaceholder queries={[measurementsQuery, profileQuery]}>
          <EmptyState
            illustration="stretch"
            title="No measurements yet"
            message="Track only what matters to you. One number is enough to start."
            action={{ label: 'Add my first entry', variant: 'primary', onPress: onAdd }}
          />
        </RecordsPlaceholder>
      }
    />
  );
}

interface TrendSectionProps {
  /** Latest first. */
  measurements: Measurement[];
  preferences: MeasurementPreferences;
}

function TrendSection({ measurements, preferences }: TrendSectionProps) {
  const [chosenField, setChosenField] = useState<MeasurementField | null>(null);
  const fields = listVisibleFields(preferences);
  // Until she chooses, the trend shows the first value of her latest entry.
  const selectedField =
    fields.find((field) => field === chosenField) ??
    fields.find((field) => measurements[0]?.[field] !== null);

  return (
    <View style={styles.section}>
      <ChipRow>
        {fields.map((field) => (
          <Chip
            key={field}
            label={MEASUREMENT_LABELS[field]}
            isSelected={field === selectedField}
            onPress={() => setChosenField(field)}
          />
        ))}
      </ChipRow>
      {selectedField && (
        <TrendCard measurements={measurements} field={selectedField} units={preferences.units} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginBottom: spacing.sm } });
