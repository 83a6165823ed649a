import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '@/api/errors';
import { AuthStep } from '@/components/auth/AuthStep';
import { ClinicChoiceList } from '@/components/auth/ClinicChoiceList';
import { CodeForm } from '@/components/auth/CodeForm';
import { type RegistrationDetails, useCodeSignIn } from '@/hooks/useAuth';

export default function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email: string; registration?: string }>();
  const registration = params.registration
    ? (JSON.parse(params.registration) as RegistrationDetails)
    : undefined;
  const signIn = useCodeSignIn(params.email, registration);
  const [code, setCode] = useState('');
  const clinics = getErrorResponse(signIn.error)?.clinics;

  if (clinics) {
    return (
      <AuthStep title={t('auth.clinicChoice.title')} message={t('auth.clinicChoice.message')}>
        <ClinicChoiceList
          clinics={clinics}
          onSelect={(clinicId) => signIn.mutate({ code, clinic_id: clinicId })}
        />
      </AuthStep>
    );
  }
  return (
    <AuthStep
      title={t('auth.code.title')}
      message={t('auth.code.message', { email: params.email })}
    >
      <CodeForm
        email={params.email}
        code={code}
        onChange={setCode}
        submitLabel={t(registration ? 'auth.register.submit' : 'auth.code.submit')}
        onSubmit={(enteredCode) => signIn.mutate({ code: enteredCode })}
        submission={signIn}
      />
    </AuthStep>
  );
}
