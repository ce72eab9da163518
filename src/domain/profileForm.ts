import { object, string } from 'yup';

import type { Profile, Units } from './models';
import { displayNameSchema } from './profileValidation';
import {
  BODY_WEIGHT_RANGE,
  createQuantitySchema,
  formatQuantityInput,
  parseQuantity,
  WEIGHT_UNITS,
} from './units';

export interface ProfileFormValues extends Pick<
  Profile,
  'displayName' | 'level' | 'units' | 'hideBodyMetrics'
> {
  /** As typed, in `units`. */
  weight: string;
}

export function toProfileFormValues(profile: Profile): ProfileFormValues {
  const { displayName, level, units, hideBodyMetrics, weightKg } = profile;
  const weight = formatQuantityInput(weightKg, WEIGHT_UNITS[units]);
  return { displayName, level, units, hideBodyMetrics, weight };
}

export function createProfileFormSchema(storedProfile: Profile) {
  return object({
    displayName: displayNameSchema,
    weight: string().when(['units', 'hideBodyMetrics'], ([units, isHidden], schema) =>
      isHidden
        ? schema
        : createQuantitySchema(
            WEIGHT_UNITS[units as Units],
            BODY_WEIGHT_RANGE,
            storedProfile.weightKg,
          ),
    ),
  });
}

/** Converts the typed weight to `units`. Malformed text is kept for the user to correct. */
export function changeFormUnits(
  values: ProfileFormValues,
  units: Units,
  storedProfile: Profile,
): ProfileFormValues {
  const weightKg = parseQuantity(values.weight, WEIGHT_UNITS[values.units], storedProfile.weightKg);
  const weight = Number.isNaN(weightKg)
    ? values.weight
    : formatQuantityInput(weightKg, WEIGHT_UNITS[units]);
  return { ...values, units, weight };
}

/** Converts valid `values` to profile fields. A hidden, invalid weight keeps the stored one. */
export function parseProfileForm(
  { weight, displayName, ...fields }: ProfileFormValues,
  { weightKg: storedWeightKg }: Profile,
) {
  const unit = WEIGHT_UNITS[fields.units];
  const isValid = createQuantitySchema(unit, BODY_WEIGHT_RANGE, storedWeightKg).isValidSync(weight);
  return {
    ...fields,
    displayName: displayName.trim(),
    weightKg: isValid ? parseQuantity(weight, unit, storedWeightKg) : storedWeightKg,
  };
}
