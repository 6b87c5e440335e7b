import { useTranslation } from 'react-i18next';
import { formatCardExpiry, formatCardNumber } from '../../utils/cardForm';
import Columns from '../Columns';
import FormField from '../FormField';
import FormSwitch from '../FormSwitch';
import CvcField from './CvcField';

export default function CardFields({ form, onStartTyping }) {
  const { t } = useTranslation('payment');
  return (
    <>
      <FormField
        form={form}
        name="number"
        nextName="expiry"
        label={t('number')}
        inputMode="numeric"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        onFocus={onStartTyping}
      />
      <Columns>
        <FormField
          form={form}
          name="expiry"
          nextName="cvc"
          label={t('expiry')}
          placeholder={t('expiryPlaceholder')}
          inputMode="numeric"
          autoComplete="cc-exp"
          formatText={formatCardExpiry}
        />
        <CvcField form={form} nextName="holderName" />
      </Columns>
      <FormField
        form={form}
        name="holderName"
        label={t('holderName')}
        autoComplete="cc-name"
        autoCapitalize="words"
      />
      <FormSwitch form={form} name="save" title={t('saveCard')} subtitle={t('privacy')} />
    </>
  );
}
