import { useFormikContext, type FormikHelpers } from 'formik';

import { getErrorMessage, getFieldMessages } from '../services/api/apiError';
import { ErrorText } from './ErrorText';

/** Puts the server's field errors on their fields, and any other failure in `FormFailure`. */
export function showSubmitFailure<Values extends object>(
  error: unknown,
  values: Values,
  { setFieldError, setStatus }: FormikHelpers<Values>,
): void {
  const fieldMessages = Object.entries(getFieldMessages(error, Object.keys(values)));
  for (const [name, message] of fieldMessages) setFieldError(name, message);
  setStatus(fieldMessages.length > 0 ? undefined : getErrorMessage(error));
}

/** The enclosing form's last submit failure. */
export function FormFailure() {
  const { status, isSubmitting } = useFormikContext();
  return isSubmitting || !status ? null : <ErrorText message={status} />;
}
