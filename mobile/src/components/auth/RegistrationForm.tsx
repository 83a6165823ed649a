import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { CurrencyField } from '@/components/common/CurrencyField';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { escapeRouteParam } from '@/components/ui/navigation';
import { EMAIL_INPUT_PROPS, FormTextField, NAME_INPUT_PROPS } from '@/components/ui/TextField';
import { type RegistrationDetails, useCodeRequest } from '@/hooks/useAuth';
import { buildEmailRules, buildTextRules } from '@/i18n/validationRules';
import { CURRENCIES } from '@/utils/money';

const LIMITS = MAX_LENGTHS.ClinicRegistration;

export function RegistrationForm(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm<RegistrationDetails & { email: string }>({
    defaultValues: {
      id: randomUUID(),
      name: '',
      admin_name: '',
      email: '',
      default_currency: 'TRY',
    },
  });
  const codeRequest = useCodeRequest();

  const submitForm = handleSubmit(({ email, ...registration }) => {
    const params = {
      email: email.trim(),
      registration: escapeRouteParam(JSON.stringify(registration)),
    };
    codeRequest.mutate(params.email, {
      onSuccess: () => router.navigate({ pathname: '/verify-code', params }),
    });
  });

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        rules={buildTextRules({
          maxLength: LIMITS.name,
          requiredMessage: t('auth.register.clinicNameRequired'),
        })}
        label={t('auth.register.clinicName')}
        icon={Hospital}
        autoComplete="organization"
        onSubmitEditing={() => setFocus('admin_name')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="admin_name"
        rules={buildTextRules({
          maxLength: LIMITS.admin_name,
          requiredMessage: t('auth.register.adminNameRequired'),
        })}
        label={t('auth.register.adminName')}
        icon={UserRound}
        autoComplete="name"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rules={buildEmailRules({ isRequired: true })}
        label={t('common.email')}
        hint={t('auth.register.emailHint')}
        icon={Mail}
        autoComplete="email"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="default_currency"
        render={({ field }) => (
          <CurrencyField
            label={t('common.defaultCurrency')}
            currencies={CURRENCIES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={t(codeRequest.isError ? 'common.tryAgain' : 'common.continue')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
}
