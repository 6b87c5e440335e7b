import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from './FormField';
import IconButton from './IconButton';

export default function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off' : 'eye'}
      color="secondaryText"
      label={isVisible ? t('hidePassword') : t('showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormField
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      trailing={visibilityButton}
      {...props}
    />
  );
}
