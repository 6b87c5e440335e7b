import { signInSchema } from '@parcelwren/rules/accounts';
import { useTranslation } from 'react-i18next';
import AuthLayout from '../../components/auth/AuthLayout';
import CredentialsForm from '../../components/auth/CredentialsForm';
import Button from '../../components/Button';
import { useSignIn } from '../../hooks/auth';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const footer = (
    <Button
      variant="text"
      label={t('signIn.switch')}
      onPress={() => navigation.navigate('SignUp')}
    />
  );
  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')} footer={footer}>
      <CredentialsForm
        schema={signInSchema}
        submitLabel={t('signIn.submit')}
        linkHint={t('signIn.linkHint')}
        passwordProps={{ autoComplete: 'current-password' }}
        onSubmit={signIn.mutateAsync}
      />
    </AuthLayout>
  );
}
