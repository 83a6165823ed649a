import Cake from 'lucide-react-native/icons/cake';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMemberNames } from '@/hooks/useMembers';
import type { Patient } from '@/hooks/usePatients';
import { useFormat } from '@/i18n/useFormat';

export interface PatientDetailsSectionProps {
  patient: Patient;
}

/** The fields that the header has no room for. */
export function PatientDetailsSection({ patient }: PatientDetailsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatShortDate } = useClinicTime();
  const { getByline } = useMemberNames();
  const details = [
    { icon: Mail, label: t('common.email'), value: patient.email },
    {
      icon: Cake,
      label: t('patients.fields.birth_date'),
      value: patient.birth_date && formatDate(patient.birth_date, 'dayMonthYear'),
    },
    {
      icon: UserRoundPlus,
      label: t('patients.card.added'),
      value: `${formatShortDate(patient.created_at)} · ${getByline(patient.created_by)}`,
    },
  ];
  return (
    <Section title={t('patients.card.details')}>
      <RowGroup>
        {details.map(
          ({ icon, label, value }) =>
            value !== null && (
              <Row
                key={label}
                title={value}
                subtitle={label}
                leading={<Icon icon={icon} color="textSecondary" size={18} />}
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
}
