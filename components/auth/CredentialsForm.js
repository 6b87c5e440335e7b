import { emailLinkRequestSchema } from '@parcelwren/rules/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestEmailLink } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import FormField from '../FormField';
import PasswordField from '../PasswordField';

/** Email and password, with the one-time email link as the alternative. */
export default function CredentialsForm({
  schema,
  submitLabel,
  linkHint,
  passwordProps,
  onSubmit,
}) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const emailLink = useRequestEmailLink();
  const { form, submit, isSubmitting, error } = useSchemaForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit,
  });

  async function requestEmailLink() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const { email } = emailLinkRequestSchema.parse(form.getValues());
    emailLink.mutate({ email }, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
  }

  return (
    <>
      <ErrorNotice error={emailLink.error ?? error} />
      <FormField
        form={form}
        name="email"
        nextName="password"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        onChangeText={emailLink.reset}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submit}
        {...passwordProps}
      />
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
      <Button
        variant="secondary"
        icon="mail"
        label={t('emailLink')}
        busy={emailLink.isPending}
        onPress={requestEmailLink}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {linkHint}
      </AppText>
    </>
  );
}
