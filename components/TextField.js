import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldFrame from './FieldFrame';
import PlainInput from './PlainInput';

/** Takes TextInput's props too. `trailing` sits inside the frame, after the text. */
export default function TextField({
  label,
  isOptional,
  invalid,
  error,
  warning,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}) {
  const { t } = useTranslation();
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
      label={isOptional ? t('optionalField', { label }) : label}
      focused={focused}
      invalid={invalid}
      error={error}
      warning={warning}
      hint={hint}
    >
      <PlainInput
        aria-label={label}
        accessibilityHint={isOptional ? t('optional') : hint || undefined}
        aria-invalid={Boolean(error || invalid)}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
}
