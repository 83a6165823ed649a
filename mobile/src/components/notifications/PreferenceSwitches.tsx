import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPreferencesRead } from '@/api/generated/api.schemas';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { LabeledGroup } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PreferenceChange } from '@/hooks/useNotifications';
import type { NotificationType } from '@/services/notifier';

import { TYPE_APPEARANCES } from './notificationAppearance';

export interface PreferenceSwitchesProps {
  preferences: NotificationPreferencesRead;
  onChange: (change: PreferenceChange) => void;
}

export function PreferenceSwitches({ preferences, onChange }: PreferenceSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderSwitch(type: NotificationType): ReactNode {
    return (
      <SwitchRow
        title={t(`notifications.channels.${type}`)}
        subtitle={t(`notifications.preferences.hints.${type}`)}
        leading={<IconCircle {...TYPE_APPEARANCES[type]} />}
        disabled={!isOnline}
        value={preferences[type]}
        onChange={(isEnabled) => onChange({ type, isEnabled })}
      />
    );
  }

  return (
    <>
      <LabeledGroup label={t('notifications.preferences.groups.money')}>
        <RowGroup>
          {renderSwitch('new_transaction')}
          {renderSwitch('end_of_day')}
        </RowGroup>
      </LabeledGroup>
      <LabeledGroup
        label={t('notifications.preferences.groups.schedule')}
        footnote={t('notifications.preferences.footnote')}
      >
        <RowGroup>
          {renderSwitch('schedule_change')}
          {renderSwitch('reminders')}
        </RowGroup>
      </LabeledGroup>
    </>
  );
}
