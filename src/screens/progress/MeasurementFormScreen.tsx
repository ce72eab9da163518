import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { RecordsPlaceholder } from '../../components/RecordsPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { Measurement } from '../../domain/models';
import { useProfileQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigation/types';
import { MeasurementForm } from './measurements/MeasurementForm';

export function MeasurementFormScreen({ route, navigation }: StackScreenProps<'MeasurementForm'>) {
  const measurementId = route.params?.measurementId;
  const measurementsQuery = useRecordsQuery('measurements');
  const profileQuery = useProfileQuery();
  const measurements = measurementsQuery.data;
  const profile = profileQuery.data;

  // The form keeps the version that it opened, so a sync or a deletion cannot remove typed text.
  const [stored, setStored] = useState<Measurement>();
  const current = measurements?.find(({ id }) => id === measurementId);
  if (current && !stored) setStored(current);

  if (measurements && profile && (stored || !measurementId)) {
    return <MeasurementForm stored={stored} measurements={measurements} profile={profile} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title="Measurements" />}>
      <RecordsPlaceholder queries={[measurementsQuery, profileQuery]}>
        <EmptyState
          title="This entry is no longer here"
          message="It may have been deleted on another phone."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </RecordsPlaceholder>
    </ScrollScreen>
  );
}
