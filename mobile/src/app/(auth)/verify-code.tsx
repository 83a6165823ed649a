import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '@/api/errors';
import type { ClinicChoice } from '@/api/generated/api.schemas';
import { AuthStep } from '@/components/auth/AuthStep';
import { ClinicChoiceList } from '@/components/auth/ClinicChoiceList';
import { CodeForm } from '@/components/auth/CodeForm';
import { type CodeAttempt, type RegistrationDetails, useCodeSignIn } from '@/hooks/useAuth';

export default function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email: string; registration?: string }>();
  const registration = params.registration
    ? (JSON.parse(params.registration) as RegistrationDetails)
    : undefined;
  const signIn = useCodeSignIn(params.email, registration);
  const [code, setCode] = useState('');
  const [clinics, setClinics] = useState<ClinicChoice[] | null>(null);

  /** A failure without a list of clinics returns to the code form, which shows it. */
  function submitAttempt(attempt: CodeAttempt): void {
    signIn.mutate(attempt, {
      onError: (error) => setClinics(getErrorResponse(error)?.clinics ?? null),
    });
  }

  if (clinics) {
    return (
      <AuthStep title={t('auth.clinicChoice.title')} message={t('auth.clinicChoice.message')}>
        <ClinicChoiceList
          clinics={clinics}
          disabled={signIn.isPending}
          onSelect={(clinicId) => submitAttempt({ code, clinic_id: clinicId })}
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
        onSubmit={(enteredCode) => submitAttempt({ code: enteredCode })}
        submission={signIn}
      />
    </AuthStep>
  );
}
