import { useField } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Units } from '../domain/models';
import { WEIGHT_UNITS } from '../domain/units';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';
import { FeelingPicker } from './FeelingPicker';
import { FormTextField } from './FormTextField';

/** The inputs of a Formik form whose values are `LogFormValues`. */
export function LogFields({ units }: { units: Units }) {
  const [{ value: feeling }, , { setValue: setFeeling }] = useField<number | null>('feeling');
  const isOneRow = !useHasLargeText();
  const reworkRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  return (
    <View style={styles.fields}>
      <FeelingPicker value={feeling} onChange={setFeeling} />
      <View style={isOneRow ? styles.row : styles.fields}>
        <FormTextField
          name="loads"
          label="Loads"
          suffix={WEIGHT_UNITS[units].symbol}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => reworkRef.current?.focus()}
          style={isOneRow && styles.loads}
        />
        <FormTextField
          ref={reworkRef}
          name="rework"
          label="Exercise to rework"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => noteRef.current?.focus()}
          style={isOneRow && styles.rework}
        />
      </View>
      <FormTextField
        ref={noteRef}
        name="note"
        label="Note"
        placeholder="Anything to remember next time?"
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  loads: { flex: 2 },
  rework: { flex: 3 },
});
