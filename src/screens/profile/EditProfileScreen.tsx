import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';

import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../context/ToastContext';
import { DEFAULT_WEIGHT_KG } from '../../domain/calories';
import { STAGE_LABELS, USER_LEVEL_OPTIONS } from '../../domain/labels';
import {
  changeFormUnits,
  createProfileFormSchema,
  parseProfileForm,
  toProfileFormValues,
} from '../../domain/profileForm';
import { formatQuantity, WEIGHT_UNITS } from '../../domain/units';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUpdateRecordMutation } from '../../hooks/useRecords';
import { MemberRecords, type MemberRecordsProps } from './MemberRecords';

const TITLE = 'Edit profile';
const UNITS_OPTIONS = [
  { value: 'metric', label: 'kg, cm' },
  { value: 'imperial', label: 'lb, in' },
] as const;

export function EditProfileScreen() {
  return <MemberRecords title={TITLE}>{(records) => <ProfileForm {...records} />}</MemberRecords>;
}

function ProfileForm({ profile, stage }: MemberRecordsProps) {
  const navigation = useNavigation();
  const updateProfile = useUpdateRecordMutation('profiles');
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();
  const [initialProfile] = useState(profile);

  const form = useFormik({
    initialValues: toProfileFormValues(initialProfile),
    validationSchema: createProfileFormSchema(initialProfile),
    async onSubmit(values) {
      const fields = { id: profile.id, ...parseProfileForm(values, initialProfile) };
      if (!(await attemptSave(() => updateProfile.mutateAsync(fields)))) return;
      showToast({ message: 'Profile saved' });
      allowLeaving();
      navigation.goBack();
    },
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);
  const { values } = form;
  const weightUnit = WEIGHT_UNITS[values.units];

  return (
    <FormScreen title={TITLE} form={form}>
      <FormTextField
        name="displayName"
        label="Display name"
        icon="person-outline"
        hint="Shown beside your comments."
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
      />
      <SegmentedControl
        label="Level"
        isLabelVisible
        options={USER_LEVEL_OPTIONS}
        value={values.level}
        onChange={(level) => form.setFieldValue('level', level)}
      />
      <SegmentedControl
        label="Units"
        isLabelVisible
        options={UNITS_OPTIONS}
        value={values.units}
        onChange={(units) => form.setValues(changeFormUnits(values, units, initialProfile))}
      />
      {!values.hideBodyMetrics && (
        <FormTextField
          name="weight"
          label="Weight (optional)"
          icon="scale-outline"
          suffix={weightUnit.symbol}
          hint={`Only used for calories. Without it, we estimate from ${formatQuantity(DEFAULT_WEIGHT_KG, weightUnit)}.`}
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
      <SettingsGroup>
        <SwitchRow
          icon="eye-off"
          label="Hide weight and calories"
          description="Everywhere in Fernwell"
          value={values.hideBodyMetrics}
          onChange={(isHidden) => form.setFieldValue('hideBodyMetrics', isHidden)}
        />
        <SettingsRow
          icon="leaf"
          label="My stage"
          value={STAGE_LABELS[stage.stage]}
          onPress={() => navigation.navigate('Stage')}
        />
      </SettingsGroup>
    </FormScreen>
  );
}
