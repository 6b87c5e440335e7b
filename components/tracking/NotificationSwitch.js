import { useTranslation } from 'react-i18next';
import { useUpdateAccount, useUser } from '../../hooks/account';
import { useIsOnline } from '../../stores/connection';
import ErrorNotice from '../ErrorNotice';
import SwitchRow from '../SwitchRow';

/** Switches the account's boolean field `preference`. It moves at once, and back if saving fails. */
export default function NotificationSwitch({ preference, icon }) {
  const { t } = useTranslation('tracking');
  const user = useUser();
  const update = useUpdateAccount();
  const isOnline = useIsOnline();

  return (
    <>
      <SwitchRow
        icon={icon}
        title={t(`preferences.${preference}.title`)}
        subtitle={t(`preferences.${preference}.subtitle`)}
        value={update.isPending ? update.variables[preference] : user[preference]}
        disabled={!isOnline}
        onValueChange={(value) => update.mutate({ [preference]: value })}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
