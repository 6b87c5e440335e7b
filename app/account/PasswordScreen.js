import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@parcelwren/rules/accounts';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import { useChangePassword, useUser } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function PasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useUser();
  const changePassword = useChangePassword();
  const { form, submit, isSubmitting, error } = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', new_password: '' },
    onSubmit: changePassword.mutateAsync,
  });
  const title = user.has_password ? t('password.change') : t('password.set');

  if (changePassword.isSuccess) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState icon="check" tone="success" title={t('password.saved')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<Button label={t('common:save')} busy={isSubmitting} onPress={submit} />}
    >
      <ErrorNotice error={error} />
      <Card>
        <AppText color="secondaryText">{t('password.message')}</AppText>
        {user.requires_current_password && (
          <PasswordField
            form={form}
            name="current_password"
            nextName="new_password"
            label={t('password.current')}
            hint={t('password.currentHint')}
            autoComplete="current-password"
          />
        )}
        <PasswordField
          form={form}
          name="new_password"
          label={t('password.new')}
          hint={t('auth:passwordHint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
