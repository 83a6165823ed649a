import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { FormTextField, NAME_INPUT_PROPS } from '@/components/ui/TextField';
import { useMe } from '@/hooks/useMe';
import { buildTextRules } from '@/i18n/validationRules';
import { formatPhone, inferCountry, isInternationalPhone, normalizePhone } from '@/utils/phone';

import { getPhoneCountry, type PatientValues } from './patientValues';

const LIMITS = MAX_LENGTHS.PatientCreate;

/** The country field follows suggestedCountry until the user gives it another value. */
function useCountrySuggestion(
  { getValues, setValue }: UseFormReturn<PatientValues>,
  suggestedCountry: string | null,
): void {
  const previousSuggestion = useRef(suggestedCountry);
  useEffect(() => {
    if (getValues('country') === previousSuggestion.current) {
      setValue('country', suggestedCountry);
    }
    previousSuggestion.current = suggestedCountry;
  }, [getValues, setValue, suggestedCountry]);
}

export interface NameAndPhoneFieldsProps {
  form: UseFormReturn<PatientValues>;
  isNew: boolean;
}

/** Autofill is off, because it would offer the member's own details. */
export function NameAndPhoneFields({ form, isNew }: NameAndPhoneFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const [phone, country] = useWatch({ control: form.control, name: ['phone', 'country'] });
  const normalizedPhone = normalizePhone(phone, getPhoneCountry(country, clinic.time_zone));
  useCountrySuggestion(form, isNew ? inferCountry(phone) : null);

  function getPhoneHint(): string | undefined {
    if (!isInternationalPhone(normalizedPhone)) {
      return t('patients.form.phoneHint');
    }
    const formattedPhone = formatPhone(normalizedPhone);
    return formattedPhone === phone
      ? undefined
      : t('patients.form.phonePreview', { phone: formattedPhone });
  }

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="full_name"
        rules={buildTextRules({
          maxLength: LIMITS.full_name,
          requiredMessage: t('patients.form.nameRequired'),
        })}
        label={t('patients.fields.full_name')}
        icon={UserRound}
        autoFocus={isNew}
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        rules={buildTextRules({ maxLength: LIMITS.phone })}
        label={t('patients.fields.phone')}
        hint={getPhoneHint()}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
