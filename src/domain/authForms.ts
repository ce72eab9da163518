import { boolean, object, string } from 'yup';

import { optionalDisplayNameSchema } from './profileValidation';
import { createStageFormSchema } from './stageForm';
import { countCodePoints } from './text';

export const PASSWORD_MIN_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;
const PASSWORD_MAX_LENGTH = 128;

const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .email('Enter an email like name@example.com.');

const newPasswordSchema = string()
  .required('Choose a password.')
  .test(
    'min-code-points',
    `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
    (password) => !password || countCodePoints(password) >= PASSWORD_MIN_LENGTH,
  )
  .test(
    'max-code-points',
    `Use ${PASSWORD_MAX_LENGTH} characters or fewer.`,
    (password = '') => countCodePoints(password) <= PASSWORD_MAX_LENGTH,
  );

export const currentPasswordFormSchema = object({
  password: string().required('Enter your password.'),
});

export const signInFormSchema = currentPasswordFormSchema.shape({ email: emailSchema });

export const newCredentialsFormSchema = object({ email: emailSchema, password: newPasswordSchema });

export function createSignUpDetailsSchema(now: Date) {
  return createStageFormSchema(now).shape({
    displayName: optionalDisplayNameSchema,
    healthDataConsent: boolean().isTrue(
      'We need your permission to create an account. You can still browse without one.',
    ),
  });
}

export const resetEmailFormSchema = object({ email: emailSchema });

export const resetCodeFormSchema = object({
  code: string()
    .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} digits from the email.`)
    .required(`Enter the ${RESET_CODE_LENGTH} digits from the email.`),
});

export const resetPasswordFormSchema = object({ password: newPasswordSchema });

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeResetCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH);
}
