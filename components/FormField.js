import { useController } from 'react-hook-form';
import TextField from './TextField';

/**
 * A TextField bound to the field `name` of a react-hook-form `form`. The return key moves to the
 * field `nextName`. With `hideMessage`, the caller shows the error somewhere wider.
 */
export default function FormField({
  form,
  name,
  nextName,
  hideMessage = false,
  formatText = (text) => text,
  onChangeText,
  ...props
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function handleChangeText(text) {
    onChange(formatText(text));
    onChangeText?.(text);
  }

  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      invalid={fieldState.invalid}
      error={hideMessage ? undefined : fieldState.error?.message}
      onChangeText={handleChangeText}
      {...returnKeyProps}
      {...props}
    />
  );
}
