import { FormikProvider, useFormik } from 'formik';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { FormFailure, showSubmitFailure } from '../../components/FormFailure';
import { PasswordField } from '../../components/PasswordField';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useDialog } from '../../context/DialogContext';
import { currentPasswordFormSchema } from '../../domain/authForms';
import { useDeleteAccountMutation, useExportMutation } from '../../hooks/useAccountActions';
import { useOpenSubscriptionManagement } from '../../hooks/useBilling';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';

export function DeleteAccountScreen() {
  const { confirm } = useDialog();
  const deleteAccount = useDeleteAccountMutation();
  const exportData = useExportMutation();
  const openManagement = useOpenSubscriptionManagement();

  const confirmDeletion = () =>
    confirm({
      title: 'Delete everything?',
      message: 'This can’t be undone.',
      icon: 'trash-outline',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });

  const form = useFormik({
    initialValues: { password: '', deleteComments: false },
    validationSchema: currentPasswordFormSchema,
    async onSubmit(values, helpers) {
      if (!(await confirmDeletion())) return;
      await deleteAccount
        .mutateAsync(values)
        .catch((error) => showSubmitFailure(error, values, helpers));
    },
  });
  const scrollRef = useScrollToEnd(form.submitCount > 0 && !form.isValid && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={<ScreenHeader title="Delete account" />}
        footer={
          <PinnedActions>
            <FormFailure />
            <Button
              label="Delete my account"
              variant="destructive"
              isLoading={deleteAccount.isPending}
              onPress={form.submitForm}
            />
          </PinnedActions>
        }
      >
        <AppText color="body">
          This erases your dates, workouts, notes, plans, measurements and photos, from Fernwell and
          from your phones. Your comments stay, without your name.
        </AppText>
        <SettingsGroup title="Before you go">
          <SettingsRow
            icon="card"
            label="Cancel your subscription"
            description="Deleting your account doesn’t stop store billing. Cancel it separately."
            onPress={openManagement}
          />
          <SettingsRow
            icon="download"
            label="Export my data"
            description="Keep a copy of everything, photos included."
            isLoading={exportData.isPending}
            onPress={exportData.mutate}
          />
        </SettingsGroup>
        <PasswordField />
        <Checkbox
          label="Erase my comments too"
          isChecked={form.values.deleteComments}
          onChange={(isChecked) => form.setFieldValue('deleteComments', isChecked)}
        />
      </ScrollScreen>
    </FormikProvider>
  );
}
