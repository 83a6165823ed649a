import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { MemberHeader } from '@/components/staff/MemberHeader';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import { buildTextRules } from '@/i18n/validationRules';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, clinic } = useMe();
  const form = useForm({ defaultValues: { name: member.name } });
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, ({ name }) =>
    enqueueUpdate('profile', member, { name: name.trim() }),
  );
  return (
    <Screen>
      <StackHeader title={t('more.profile.title')} />
      <FormScrollView
        footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      >
        <MemberHeader member={member} />
        <FormTextField
          control={form.control}
          name="name"
          rules={buildTextRules({
            maxLength: MAX_LENGTHS.ProfileFields.name,
            requiredMessage: t('more.profile.nameRequired'),
          })}
          label={t('more.profile.name')}
          hint={t('more.profile.nameHint')}
          icon={UserRound}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <RowGroup>
          <DetailRow
            icon={IdCard}
            label={t('staff.role')}
            value={t(`common.roles.${member.role}`)}
          />
          <DetailRow icon={Hospital} label={t('more.profile.clinic')} value={clinic.name} />
        </RowGroup>
      </FormScrollView>
      <FormExitGuard control={form.control} isSaved={isSaved} />
    </Screen>
  );
}
