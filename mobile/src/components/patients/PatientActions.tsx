import { XStack, YStack } from '@tamagui/stacks';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { openExternalUrl } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/useMe';
import type { Patient } from '@/hooks/usePatients';
import { splitIntoChunks } from '@/utils/arrays';
import { buildWhatsAppUrl, getDialString, isInternationalPhone } from '@/utils/phone';

import { MessageSheet } from './MessageSheet';

// Below this window width, at the normal text size, five labels do not fit side by side.
const MIN_SINGLE_ROW_WIDTH = 350;

interface ActionTileProps {
  name: 'call' | 'message' | 'email' | 'payment' | 'book';
  icon: LucideIcon;
  disabled: boolean;
  onPress: () => void;
}

function ActionTile({ name, icon, ...props }: ActionTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      {...props}
      flex={1}
      flexBasis={0}
      alignItems="center"
      justifyContent="center"
      gap="xs"
      minHeight={62}
      borderRadius="tile"
      backgroundColor="card"
    >
      <Icon icon={icon} color="primary" size={22} />
      <Text variant="label" weight="semibold" color="primary" numberOfLines={1}>
        {t(`patients.card.${name}`)}
      </Text>
    </Touchable>
  );
}

/** WhatsApp accepts only a number with its calling code. */
async function canOpenWhatsApp(dialString: string): Promise<boolean> {
  return (
    isInternationalPhone(dialString) &&
    Linking.canOpenURL(buildWhatsAppUrl(dialString)).catch(() => false)
  );
}

export interface PatientActionsProps {
  patient: Patient;
}

export function PatientActions({ patient }: PatientActionsProps): ReactNode {
  const { isReadOnly } = useMe();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dialString = getDialString(patient.phone ?? '');
  const params = { patientId: patient.id, patientName: patient.full_name };

  async function startMessage(): Promise<void> {
    if (await canOpenWhatsApp(dialString)) {
      setIsSheetOpen(true);
    } else {
      openExternalUrl(`sms:${dialString}`);
    }
  }

  const tiles: ActionTileProps[] = [
    {
      name: 'call',
      icon: Phone,
      disabled: dialString === '',
      onPress: () => openExternalUrl(`tel:${dialString}`),
    },
    { name: 'message', icon: MessageCircle, disabled: dialString === '', onPress: startMessage },
    {
      name: 'email',
      icon: Mail,
      disabled: !patient.email,
      onPress: () => openExternalUrl(`mailto:${encodeURI(patient.email ?? '')}`),
    },
    {
      name: 'payment',
      icon: Wallet,
      disabled: isReadOnly,
      onPress: () => router.navigate({ pathname: '/transactions/new', params }),
    },
    {
      name: 'book',
      icon: CalendarPlus,
      disabled: isReadOnly,
      onPress: () => router.navigate({ pathname: '/appointments/new', params }),
    },
  ];
  const columnCount = width / fontScale < MIN_SINGLE_ROW_WIDTH ? 3 : tiles.length;

  return (
    <YStack gap="sm">
      {splitIntoChunks(tiles, columnCount).map((row) => (
        <XStack key={row[0].name} gap="sm">
          {row.map((tile) => (
            <ActionTile key={tile.name} {...tile} />
          ))}
        </XStack>
      ))}
      <MessageSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        dialString={dialString}
      />
    </YStack>
  );
}
