import { useTranslation } from 'react-i18next';
import FormField from '../FormField';

export default function CvcField(props) {
  const { t } = useTranslation('payment');
  return (
    <FormField
      name="cvc"
      label={t('cvc')}
      inputMode="numeric"
      autoComplete="cc-csc"
      maxLength={4}
      {...props}
    />
  );
}
