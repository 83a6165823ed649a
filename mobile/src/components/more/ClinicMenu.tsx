import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import Repeat from 'lucide-react-native/icons/repeat';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { LabeledGroup } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useRecurringRules } from '@/hooks/useRecurringRules';
import { useShortcuts } from '@/hooks/useShortcuts';

import { MenuRow } from './MenuRow';

export function ClinicMenu(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const shortcutCount = useShortcuts().data?.length;
  const ruleCount = useRecurringRules().data?.length;
  const activeMemberCount = useMembers().data?.filter(({ active }) => active).length;
  return (
    <LabeledGroup label={t('more.clinicGroup')}>
      <RowGroup>
        {isAdmin && (
          <MenuRow
            icon={Zap}
            tone="amber"
            title={t('shortcuts.title')}
            value={shortcutCount?.toString()}
            onPress={() => router.navigate('/shortcuts')}
          />
        )}
        {isAdmin && (
          <MenuRow
            icon={Repeat}
            tone="violet"
            title={t('recurringRules.title')}
            value={ruleCount?.toString()}
            onPress={() => router.navigate('/recurring-rules')}
          />
        )}
        <MenuRow
          icon={UsersRound}
          tone="teal"
          title={t('staff.title')}
          value={activeMemberCount?.toString()}
          onPress={() => router.navigate('/staff')}
        />
        <MenuRow
          icon={History}
          tone="slate"
          title={t('activity.title')}
          onPress={() => router.navigate('/activity')}
        />
        <MenuRow
          icon={Hospital}
          tone="blue"
          title={t('more.clinic.title')}
          onPress={() => router.navigate('/clinic/edit')}
        />
      </RowGroup>
    </LabeledGroup>
  );
}
