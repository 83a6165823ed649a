import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthStep } from '@/components/auth/AuthStep';
import { RegistrationForm } from '@/components/auth/RegistrationForm';

export default function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthStep title={t('auth.register.title')} message={t('auth.register.message')}>
      <RegistrationForm />
    </AuthStep>
  );
}
