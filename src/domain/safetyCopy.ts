/** Health guidance shown to users. A clinician must review this copy before launch. */
import type { SafetyPeriod, WarningSymptomsKind } from './safety';

const GENERAL_SYMPTOMS = [
  'Abdominal or chest pain',
  'Dizziness',
  'Headache',
  'Breathlessness before any effort',
  'Calf pain or swelling',
  'Weakness that affects your balance',
];

const PREGNANCY_SYMPTOMS = [
  'Bleeding',
  'Fluid leaking',
  'Regular, painful contractions',
  ...GENERAL_SYMPTOMS,
];

const RECOVERY_SYMPTOMS = ['Heavy bleeding', 'Fever', 'A painful or opening wound'];

export const WARNING_SYMPTOMS: Record<WarningSymptomsKind, readonly string[]> = {
  pregnancy: PREGNANCY_SYMPTOMS,
  postpartum: [...RECOVERY_SYMPTOMS, ...PREGNANCY_SYMPTOMS],
  loss: [...RECOVERY_SYMPTOMS, 'Fluid leaking', ...GENERAL_SYMPTOMS],
};

const IMPACT_GUIDANCE =
  'Running and jumping wait until 12 weeks after the birth, and until you have no leaking, heaviness or pain.';

export const HEALTH_GUIDANCE: Record<WarningSymptomsKind, readonly string[]> = {
  pregnancy: [
    'Keep to an effort at which you can still talk. Drink water, stay cool and rest whenever you need to.',
    'If your pregnancy has any complication, ask your midwife or doctor before you exercise.',
  ],
  postpartum: [
    'Begin with recovery sessions, and keep to them until your postnatal check.',
    IMPACT_GUIDANCE,
  ],
  loss: ['Rest for as long as you need, and ask your midwife or doctor when you can do more.'],
};

export const HEALTH_DISCLAIMER =
  'Fernwell gives general exercise guidance. It doesn’t replace advice from your midwife or doctor.';

export function getSafetyNotice(period: SafetyPeriod | null): { title: string; message: string } {
  if (period === 'pregnancy') {
    return {
      title: 'Not made for pregnancy',
      message: `This session isn’t adapted to pregnancy, so ask your midwife or doctor first. ${IMPACT_GUIDANCE}`,
    };
  }
  const reason =
    period === 'recovery'
      ? 'Until your postnatal check, we suggest recovery sessions only.'
      : 'In your first 12 weeks, we suggest low-impact postpartum sessions.';
  return { title: 'It may be early for this one', message: `${reason} ${IMPACT_GUIDANCE}` };
}
