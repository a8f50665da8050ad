import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signIn } from '../../redux/session-thunks';
import { loginFormSchema } from './login-form-schema';

export function CompanyLoginScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { config } = useServices();
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const initialServerUrl =
    useAppSelector(state => state.settings.serverUrl) ?? config.defaultServerUrl;
  const [isEditingServerUrl, setIsEditingServerUrl] = useState(initialServerUrl === '');
  const form = useZodForm(loginFormSchema, {
    email: '',
    password: '',
    serverUrl: initialServerUrl,
  });
  const { runAction, isRunning, error } = useFormSubmit({
    form,
    onSubmit: ({ serverUrl, ...credentials }) => dispatch(signIn(serverUrl, credentials)),
  });

  return (
    <Screen
      title={t('auth.loginTitle')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('auth.signIn')} isLoading={isRunning} onPress={runAction} />
        </>
      }
    >
      <ScrollContent>
        {hasExpired && <Notice tone="warning" message={t('errors.unauthorized')} />}
        <FormTextField
          form={form}
          name="email"
          label={t('auth.email')}
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          icon={Lock}
          isSecret
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => runAction()}
        />
        {isEditingServerUrl ? (
          <FormTextField
            form={form}
            name="serverUrl"
            label={t('auth.serverUrl')}
            hint={t('auth.serverUrlHint')}
            placeholder={t('auth.serverUrlPlaceholder')}
            icon={Server}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ) : (
          <RowGroup>
            <ListRow
              icon={Server}
              title={t('auth.serverUrl')}
              subtitle={initialServerUrl}
              value={t('auth.change')}
              trailing={null}
              onPress={() => setIsEditingServerUrl(true)}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
