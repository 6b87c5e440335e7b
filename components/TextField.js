import { useState } from 'react';
import FieldFrame from './FieldFrame';
import PlainInput from './PlainInput';

/** Takes TextInput's props too. `trailing` sits inside the frame, after the text. */
export default function TextField({
  label,
  invalid,
  error,
  warning,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);

  function handleFocus() {
    setFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={label}
      focused={focused}
      invalid={invalid}
      error={error}
      warning={warning}
      hint={hint}
    >
      <PlainInput
        aria-label={label}
        aria-invalid={Boolean(error || invalid)}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
}
