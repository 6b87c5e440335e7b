import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@parcelwren/rules/accounts';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/FormField';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useRequestEmailLink, useSignInWithCode } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function EmailCodeScreen({ route }) {
  const { t } = useTranslation('auth');
  const email = route.params?.email;
  const signIn = useSignInWithCode();
  const resend = useRequestEmailLink();
  const { form, submit, isSubmitting, error } = useSchemaForm({
    schema: signInCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: signIn.mutateAsync,
  });

  return (
    <Screen
      title={t('code.title')}
      footer={<Button label={t('signIn.submit')} busy={isSubmitting} onPress={submit} />}
    >
      <ErrorNotice error={error ?? resend.error} />
      {resend.isSuccess && <Notice tone="success" message={t('code.resent')} />}
      <Card>
        <IconTile icon="mail" size={54} />
        <AppText>{t('code.message', { email })}</AppText>
        <FormField
          autoFocus
          form={form}
          name="code"
          label={t('code.label', { length: SIGN_IN_CODE_LENGTH })}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submit}
        />
        <Button
          compact
          variant="text"
          label={t('code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ email })}
        />
      </Card>
    </Screen>
  );
}
