import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/hooks/useMe';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { member, clinic } = useMe();
  return (
    <RowGroup paddingVertical="xs">
      <Row
        title={member.name}
        subtitle={`${t(`common.roles.${member.role}`)} · ${clinic.name}`}
        subtitleLineCount={2}
        leading={<Avatar name={member.name} size={48} />}
        hasChevron
        onPress={() => router.navigate('/profile')}
      />
    </RowGroup>
  );
}
