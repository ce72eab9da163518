import { object, string } from 'yup';

import { type CalendarDate, toCalendarDate } from './calendarDates';
import type { Audience, DeliveryType, Profile, Stage, StageName, UserLevel } from './models';
import { createBirthDateSchema, createDueDateSchema } from './profileValidation';

/** The fields of the stage picker. An empty string means not chosen. */
export interface StageFormValues {
  stage: StageName | '';
  dueDate: CalendarDate;
  birthDate: CalendarDate;
  deliveryType: DeliveryType | '';
  level: UserLevel;
  preferredAudience: Audience;
}

/** The editable fields of the stage record. */
export type StageFields = Omit<Stage, 'id' | 'updatedAt' | 'deletedAt'>;

export const EMPTY_STAGE_FORM_VALUES: StageFormValues = {
  stage: '',
  dueDate: '',
  birthDate: '',
  deliveryType: '',
  level: 'beginner',
  preferredAudience: 'mothers',
};

export function toStageFormValues(stage: Stage, profile: Profile): StageFormValues {
  return {
    stage: stage.stage,
    dueDate: stage.dueDate ?? '',
    birthDate: stage.birthDate ?? '',
    deliveryType: stage.deliveryType ?? '',
    level: profile.level,
    preferredAudience: profile.preferredAudience,
  };
}

/** Validates only the date of the chosen stage. The dates of `storedStage` stay valid. */
export function createStageFormSchema(now: Date, storedStage?: Stage) {
  return object({
    stage: string().required('Choose where you are today.'),
    dueDate: string().when('stage', {
      is: 'pregnant',
      then: () => createDueDateSchema(now, storedStage?.dueDate),
    }),
    birthDate: string().when('stage', {
      is: 'postpartum',
      then: () => createBirthDateSchema(now, storedStage?.birthDate),
    }),
  });
}

/** Converts valid `values` to API fields, dropping what belongs to a stage that is not chosen. */
export function parseStageForm(values: StageFormValues) {
  const stage = values.stage || 'general';
  return {
    stage,
    dueDate: stage === 'pregnant' ? values.dueDate : null,
    birthDate: stage === 'postpartum' ? values.birthDate : null,
    deliveryType: (stage === 'postpartum' && values.deliveryType) || null,
    level: values.level,
    preferredAudience: stage === 'general' ? values.preferredAudience : 'mothers',
  };
}

/** The stage record after saving `values` over `storedStage`. */
export function applyStageForm(storedStage: Stage, values: StageFormValues): StageFields {
  const { stage, dueDate, birthDate, deliveryType } = parseStageForm(values);
  const { medicalClearanceDate, pregnancyEndedDate } = storedStage;
  // A check dated before `birthDate` belongs to an earlier birth.
  const isCheckValid = birthDate && medicalClearanceDate && medicalClearanceDate >= birthDate;
  return {
    stage,
    dueDate,
    birthDate,
    deliveryType,
    medicalClearanceDate: isCheckValid ? medicalClearanceDate : null,
    pregnancyEndedDate: stage === 'general' ? pregnancyEndedDate : null,
  };
}

/** The stage record after a loss; `pregnancyEndedDate` starts gentle mode. */
export function createStageAfterLoss(now: Date): StageFields {
  return {
    stage: 'general',
    dueDate: null,
    birthDate: null,
    deliveryType: null,
    medicalClearanceDate: null,
    pregnancyEndedDate: toCalendarDate(now),
  };
}
