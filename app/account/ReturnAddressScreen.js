import { useTranslation } from 'react-i18next';
import AddressEditor from '../../components/address/AddressEditor';
import { useSetReturnAddress, useUser } from '../../hooks/account';

export default function ReturnAddressScreen() {
  const { t } = useTranslation('account');
  const user = useUser();
  const setReturnAddress = useSetReturnAddress();
  return (
    <AddressEditor
      isSender
      title={t('returnAddress.title')}
      address={user.default_from_address}
      onSave={setReturnAddress.mutateAsync}
    />
  );
}
