import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../context/DialogContext';
import type { RecordRejection } from '../../domain/records';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useRemoveRecordsMutation } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { describeRejection, listCorrections } from './describeRejection';

export function RejectionCard({ rejection }: { rejection: RecordRejection }) {
  const navigation = useNavigation();
  const removeRecords = useRemoveRecordsMutation(rejection.type);
  const { confirm } = useDialog();
  const attemptSave = useAttemptSave();
  const { kind, title, editRoute, canDelete } = describeRejection(
    rejection,
    useCatalogueQuery().data,
  );

  async function deleteRecord() {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: 'It will be removed from this phone and from your account.',
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await attemptSave(() => removeRecords.mutateAsync([rejection.record.id]));
  }

  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="warning">
        {kind}
      </AppText>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {listCorrections(rejection).map((correction) => (
        <AppText key={correction}>{correction}</AppText>
      ))}
      <View style={styles.actions}>
        {editRoute && (
          <Button
            variant="tinted"
            size="small"
            label="Correct it"
            accessibilityLabel={`Correct ${title}`}
            onPress={() => navigation.dispatch(StackActions.push(editRoute[0], editRoute[1]))}
          />
        )}
        {canDelete && (
          <Button
            variant="secondary"
            size="small"
            label="Delete"
            accessibilityLabel={`Delete ${title}`}
            onPress={deleteRecord}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
