import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'onBlur'
> {
  name: string;
}

/** A TextField bound to the string `name` of the enclosing Formik form. */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={(text) => setValue(text)}
      // An empty field reports its error on submit, so that moving past it does not shift the form.
      onBlur={() => value !== '' && setTouched(true)}
      error={touched ? error : undefined}
    />
  );
}
