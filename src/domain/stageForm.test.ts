import { buildStage } from '../../test/builders';
import {
  applyStageForm,
  createStageAfterLoss,
  createStageFormSchema,
  EMPTY_STAGE_FORM_VALUES,
  type StageFormValues,
} from './stageForm';

const NOW = new Date(2027, 0, 15);

function buildValues(overrides: Partial<StageFormValues>) {
  return { ...EMPTY_STAGE_FORM_VALUES, ...overrides };
}

test.each([
  [{}, 'Choose where you are today.'],
  [{ stage: 'pregnant' }, 'Choose your due date.'],
  [{ stage: 'postpartum', birthDate: '2027-01-16' }, 'The birth date can’t be in the future.'],
] as const)('rejects %j', (overrides, expected) => {
  expect(() => createStageFormSchema(NOW).validateSync(buildValues(overrides))).toThrow(expected);
});

test('ignores the date of a stage that is not chosen', () => {
  const values = buildValues({ stage: 'general', dueDate: '2020-01-01' });

  expect(createStageFormSchema(NOW).isValidSync(values)).toBe(true);
});

test('a birth clears the due date', () => {
  const stored = buildStage({ stage: 'pregnant', dueDate: '2027-01-20' });
  const values = buildValues({
    stage: 'postpartum',
    dueDate: '2027-01-20',
    birthDate: '2027-01-14',
  });

  expect(applyStageForm(stored, values)).toMatchObject({ dueDate: null, birthDate: '2027-01-14' });
});

test.each([
  ['keeps the postnatal check when the birth date is corrected', '2026-01-02', '2026-02-15'],
  ['clears the postnatal check of an earlier birth', '2027-01-10', null],
])('%s', (_, birthDate, expected) => {
  const stored = buildStage({
    stage: 'postpartum',
    birthDate: '2026-01-01',
    medicalClearanceDate: '2026-02-15',
  });

  const fields = applyStageForm(stored, buildValues({ stage: 'postpartum', birthDate }));

  expect(fields.medicalClearanceDate).toBe(expected);
});

test('a new pregnancy ends gentle mode', () => {
  const stored = buildStage({ pregnancyEndedDate: '2026-12-01' });
  const values = buildValues({ stage: 'pregnant', dueDate: '2027-10-01' });

  expect(applyStageForm(stored, values).pregnancyEndedDate).toBeNull();
});

test('a loss sets the general stage and clears the due date', () => {
  expect(createStageAfterLoss(NOW)).toMatchObject({
    stage: 'general',
    dueDate: null,
    pregnancyEndedDate: '2027-01-15',
  });
});
