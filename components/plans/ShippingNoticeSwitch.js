import { useTranslation } from 'react-i18next';
import { useUpdateAccount, useUser } from '../../hooks/account';
import { useIsOnline } from '../../stores/connection';
import ErrorNotice from '../ErrorNotice';
import RowGroup from '../RowGroup';
import SwitchRow from '../SwitchRow';

export default function ShippingNoticeSwitch() {
  const { t } = useTranslation('plans');
  const user = useUser();
  const isOnline = useIsOnline();
  const update = useUpdateAccount();
  const preferences = update.isPending ? update.variables : user;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="mail"
          title={t('shippingNotice.title')}
          subtitle={t('shippingNotice.description')}
          value={preferences.send_shipping_notice}
          disabled={!isOnline}
          onValueChange={(value) => update.mutate({ send_shipping_notice: value })}
        />
      </RowGroup>
      <ErrorNotice error={update.error} />
    </>
  );
}
