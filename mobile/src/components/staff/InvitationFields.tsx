import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/generated/api.schemas';
import { MAX_LENGTHS } from '@/api/generated/limits';
import { useLanguageOptions } from '@/components/more/useLanguageOptions';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EMAIL_INPUT_PROPS, FormTextField, NAME_INPUT_PROPS } from '@/components/ui/TextField';
import { buildEmailRules, buildTextRules } from '@/i18n/validationRules';

export interface InvitationValues {
  name: string;
  email: string;
  locale: Locale;
}

export interface InvitationFieldsProps {
  form: UseFormReturn<InvitationValues>;
}

export function InvitationFields({ form }: InvitationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { field: locale } = useController({ control, name: 'locale' });
  const languageOptions = useLanguageOptions();
  // Autofill is off because it would offer the administrator's own name and address.
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        rules={buildTextRules({
          maxLength: MAX_LENGTHS.MemberCreate.name,
          requiredMessage: t('staff.invite.nameRequired'),
        })}
        label={t('staff.invite.name')}
        icon={UserRound}
        autoComplete="off"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rules={buildEmailRules({ isRequired: true })}
        label={t('common.email')}
        placeholder={t('common.emailPlaceholder')}
        hint={t('staff.invite.emailHint')}
        icon={Mail}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Field label={t('staff.invite.language')} hint={t('staff.invite.languageHint')}>
        <SegmentedControl
          label={t('staff.invite.language')}
          options={languageOptions}
          value={locale.value}
          onChange={locale.onChange}
        />
      </Field>
    </>
  );
}
