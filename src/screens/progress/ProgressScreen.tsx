import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTitle } from '../../components/TabTitle';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import { listOptions } from '../../domain/labels';
import { useRecordsQuery } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { MeasurementsTab } from './measurements/MeasurementsTab';
import { PhotoSourceSheet } from './photos/PhotoSourceSheet';
import { PhotosTab } from './photos/PhotosTab';
import { StatsTab } from './stats/StatsTab';

const TAB_OPTIONS = listOptions({ stats: 'Stats', measurements: 'Measurements', photos: 'Photos' });

export function ProgressScreen({ route, navigation }: TabScreenProps<'Progress'>) {
  const account = useAccount();
  // Read ahead, so that the Measurements tab opens without a skeleton.
  useRecordsQuery('measurements');
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const tab = TAB_OPTIONS.find(({ value }) => value === route.params?.tab)?.value ?? 'stats';

  if (!account) {
    return (
      <ScrollScreen header={<TabTitle title="Progress" />}>
        <VisitorState
          title="See how far you’ve come"
          message="Your sessions, measurements and private photos will be kept here."
        />
      </ScrollScreen>
    );
  }

  const addMeasurement = () => navigation.navigate('MeasurementForm');
  const addPhoto = () => setIsSourceSheetVisible(true);
  const addAction = {
    stats: null,
    measurements: { label: 'Add a measurement', onPress: addMeasurement },
    photos: { label: 'Add a photo', onPress: addPhoto },
  }[tab];
  const addButton = addAction && <IconButton icon="add" color="accent" {...addAction} />;

  return (
    <Screen header={<TabTitle title="Progress" right={addButton} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label="Progress views"
          options={TAB_OPTIONS}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      </View>
      {tab === 'stats' && <StatsTab />}
      {tab === 'measurements' && <MeasurementsTab onAdd={addMeasurement} />}
      {tab === 'photos' && <PhotosTab onAdd={addPhoto} />}
      <PhotoSourceSheet
        isVisible={isSourceSheetVisible}
        onClose={() => setIsSourceSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
