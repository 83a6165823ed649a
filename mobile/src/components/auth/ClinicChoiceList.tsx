import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';

import type { ClinicChoice } from '@/api/generated/api.schemas';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';

export interface ClinicChoiceListProps {
  clinics: ClinicChoice[];
  disabled: boolean;
  onSelect: (clinicId: string) => void;
}

export function ClinicChoiceList({
  clinics,
  disabled,
  onSelect,
}: ClinicChoiceListProps): ReactNode {
  return (
    <RowGroup>
      {clinics.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          leading={<IconCircle icon={Hospital} tone="blue" />}
          hasChevron
          disabled={disabled}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
