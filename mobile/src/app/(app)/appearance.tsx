import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileFields } from '@/api/generated/api.schemas';
import { ThemePicker } from '@/components/more/ThemePicker';
import { useLanguageOptions } from '@/components/more/useLanguageOptions';
import { StackHeader } from '@/components/ui/Header';
import { OptionList } from '@/components/ui/OptionList';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LabeledGroup } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { playSelectionHaptic } from '@/services/haptics';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMe();
  const languageOptions = useLanguageOptions();

  function updateProfile(fields: ProfileFields): void {
    playSelectionHaptic();
    enqueueUpdate('profile', member, fields).catch(showErrorToast);
  }

  return (
    <Screen>
      <StackHeader title={t('more.appearance.title')} />
      <ScreenScrollView>
        <LabeledGroup
          label={t('more.appearance.language')}
          footnote={t('more.appearance.languageHint')}
        >
          <OptionList
            title={t('more.appearance.language')}
            options={languageOptions}
            value={member.locale}
            onChange={(locale) => updateProfile({ locale })}
          />
        </LabeledGroup>
        <LabeledGroup label={t('more.appearance.theme')} footnote={t('more.appearance.themeHint')}>
          <ThemePicker value={member.theme} onChange={(theme) => updateProfile({ theme })} />
        </LabeledGroup>
      </ScreenScrollView>
    </Screen>
  );
}
