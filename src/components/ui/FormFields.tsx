import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipOption } from './Chip';
import { Field, type FieldProps } from './Field';
import { OptionCards, type CardOption } from './OptionCards';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: ControlledProps<Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ControlledProps<Values, Output> & FieldProps & { options: ChipOption<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormOptionCards<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ControlledProps<Values, Output> & FieldProps & { options: CardOption<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <OptionCards
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
