import { MIN_PASSWORD_LENGTH, signUpSchema } from '@parcelwren/rules/accounts';
import { useTranslation } from 'react-i18next';
import AuthLayout from '../../components/auth/AuthLayout';
import CredentialsForm from '../../components/auth/CredentialsForm';
import Button from '../../components/Button';
import { useSignUp } from '../../hooks/auth';

export default function SignUpScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const signUp = useSignUp();
  const footer = (
    <Button variant="text" label={t('signUp.switch')} onPress={() => navigation.popTo('SignIn')} />
  );
  return (
    <AuthLayout title={t('signUp.title')} subtitle={t('signUp.subtitle')} footer={footer}>
      <CredentialsForm
        schema={signUpSchema}
        submitLabel={t('signUp.submit')}
        linkHint={t('signUp.linkHint')}
        passwordProps={{
          autoComplete: 'new-password',
          hint: t('passwordHint', { count: MIN_PASSWORD_LENGTH }),
        }}
        onSubmit={signUp.mutateAsync}
      />
    </AuthLayout>
  );
}
