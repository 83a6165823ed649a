import type { ReactNode } from 'react';

import { ClinicDetails } from '@/components/clinic/ClinicDetails';
import { ClinicForm } from '@/components/clinic/ClinicForm';
import { useMe } from '@/hooks/useMe';

export default function ClinicSettingsScreen(): ReactNode {
  return useMe().isAdmin ? <ClinicForm /> : <ClinicDetails />;
}
