import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { useSession } from '../../contexts/session';
import { useSignInWithLink } from '../../hooks/auth';
import { describeError } from '../../locales';

function LinkStatus({ token, onClose }) {
  const { t } = useTranslation('auth');
  const isSignedIn = useSession().status === 'signedIn';
  const { mutate: signIn, isIdle, isSuccess, error } = useSignInWithLink();

  // A signed-in user is asked first, because the link may belong to another account.
  useEffect(() => {
    if (!isSignedIn) signIn({ token });
  }, [isSignedIn, signIn, token]);

  if (error) {
    return (
      <EmptyState
        icon="link"
        tone="danger"
        title={t('link.failedTitle')}
        message={describeError(error)}
      >
        <Button label={t('link.goBack')} onPress={onClose} />
      </EmptyState>
    );
  }
  if (isSignedIn && isSuccess) {
    return (
      <EmptyState icon="check" tone="success" title={t('link.confirmed')}>
        <Button label={t('common:done')} onPress={onClose} />
      </EmptyState>
    );
  }
  if (isSignedIn && isIdle) {
    return (
      <EmptyState icon="mail" title={t('link.confirmTitle')} message={t('link.confirmMessage')}>
        <Button label={t('common:continue')} onPress={() => signIn({ token })} />
      </EmptyState>
    );
  }
  return <LoadingState title={t('link.signingIn')} />;
}

export default function EmailLinkScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  return (
    <Screen title={t('link.title')}>
      <LinkStatus token={route.params?.token} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
