import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/TextField';
import { useCodeRequest } from '@/hooks/useAuth';
import { buildEmailRules } from '@/i18n/validationRules';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const codeRequest = useCodeRequest();

  const submitForm = handleSubmit((values) => {
    const email = values.email.trim();
    codeRequest.mutate(email, {
      onSuccess: () => router.navigate({ pathname: '/verify-code', params: { email } }),
    });
  });

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rules={buildEmailRules({ isRequired: true })}
        label={t('common.email')}
        placeholder={t('common.emailPlaceholder')}
        icon={Mail}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending ? undefined : () => submitForm()}
      />
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={t(codeRequest.isError ? 'common.tryAgain' : 'auth.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
}
