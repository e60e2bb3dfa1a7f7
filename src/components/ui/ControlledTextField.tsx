import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the error message, or undefined for valid text. */
  validate: (text: string) => string | undefined;
  transformText?: (text: string) => string;
};

/** A `TextField` bound to a react-hook-form field. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  transformText,
  ...fieldProps
}: Props<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(transformText?.(text) ?? text)}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
