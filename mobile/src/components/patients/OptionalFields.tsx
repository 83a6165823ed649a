import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ClearableField } from '@/components/ui/ClearableField';
import { DateField } from '@/components/ui/DateTimeField';
import { SelectField } from '@/components/ui/SelectField';
import { useClinicTime } from '@/hooks/useClinicTime';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';

import { CountrySheet } from './CountrySheet';
import type { PatientValues } from './patientValues';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const DEFAULT_BIRTH_DATE = '1990-01-01';

export interface OptionalFieldProps {
  control: Control<PatientValues>;
}

export function CountryField({ control }: OptionalFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { field } = useController({ control, name: 'country' });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(country: string): void {
    Keyboard.dismiss();
    field.onChange(country);
    setIsOpen(false);
  }

  return (
    <ClearableField
      hasValue={field.value !== null}
      clearLabel={t('patients.form.clearCountry')}
      onClear={() => field.onChange(null)}
    >
      <SelectField
        label={t('patients.fields.country')}
        icon={Globe}
        value={field.value && getCountryName(field.value, locale)}
        placeholder={t('patients.form.notSet')}
        onPress={() => setIsOpen(true)}
      />
      <CountrySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onSelect={handleSelect}
      />
    </ClearableField>
  );
}

export function BirthDateField({ control }: OptionalFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useClinicTime();
  const { field } = useController({ control, name: 'birth_date' });
  return (
    <ClearableField
      hasValue={field.value !== null}
      clearLabel={t('patients.form.clearBirthDate')}
      onClear={() => field.onChange(null)}
    >
      <DateField
        label={t('patients.fields.birth_date')}
        placeholder={t('patients.form.notSet')}
        value={field.value}
        defaultDate={DEFAULT_BIRTH_DATE}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
        onChange={field.onChange}
      />
    </ClearableField>
  );
}
