import { formatLocation } from '@parcelwren/rules/addressText';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import IdentityCard from '../../components/account/IdentityCard';
import SignOutRow from '../../components/account/SignOutRow';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import NotificationHint from '../../components/tracking/NotificationHint';
import { useUser } from '../../hooks/account';

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useUser();
  const address = user.default_from_address;
  const createOpener = (screen) => () => navigation.navigate(screen);

  return (
    <Screen isTab title={t('common:tabs.AccountTab')}>
      <IdentityCard user={user} />
      <NotificationHint />
      <SectionTitle title={t('groups.shipping')} />
      <RowGroup>
        <ListRow
          icon="home"
          title={t('returnAddress.title')}
          subtitle={address ? formatLocation(address) : t('returnAddress.missing')}
          onPress={createOpener('ReturnAddress')}
        />
        <ListRow
          icon="users"
          title={t('address:recipients.title')}
          onPress={createOpener('Recipients')}
        />
        <ListRow
          icon="package"
          title={t('packages.title')}
          onPress={createOpener('SavedPackages')}
        />
        <ListRow
          icon="credit-card"
          title={t('cards.title')}
          onPress={createOpener('PaymentMethods')}
        />
      </RowGroup>
      <SectionTitle title={t('groups.account')} />
      <RowGroup>
        <ListRow
          icon="star"
          title={t('plan.title')}
          subtitle={t(`plan.${user.plan}`)}
          onPress={createOpener('Plans')}
        />
        <ListRow icon="bell" title={t('notifications')} onPress={createOpener('Notifications')} />
        <ListRow
          icon="lock"
          title={user.has_password ? t('password.change') : t('password.set')}
          onPress={createOpener('Password')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('deletion.title')}
          onPress={createOpener('DeleteAccount')}
        />
      </RowGroup>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('about', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
