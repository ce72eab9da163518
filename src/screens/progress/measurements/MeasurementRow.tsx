import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatLongDate } from '../../../domain/dateFormats';
import { describeMeasurement, type MeasurementPreferences } from '../../../domain/measurements';
import type { Measurement } from '../../../domain/models';
import { colors, radii, spacing } from '../../../theme';

interface MeasurementRowProps {
  measurement: Measurement;
  preferences: MeasurementPreferences;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own part of one card, since a virtualised list has no wrapping view. */
export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  preferences,
  isFirst,
  isLast,
}: MeasurementRowProps) {
  const navigation = useNavigation();
  const date = formatLongDate(measurement.date);
  const values = describeMeasurement(measurement, preferences);
  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Touchable
        aria-label={`${date}, ${values}`}
        onPress={() => navigation.navigate('MeasurementForm', { measurementId: measurement.id })}
        style={[styles.row, !isFirst && styles.divider]}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{date}</AppText>
          <AppText variant="caption">{values}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1, gap: spacing.xxs },
});
