import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargePayments } from '@/components/charges/ChargePayments';
import { ChargeProgress } from '@/components/charges/ChargeProgress';
import { DeleteChargeButton } from '@/components/charges/DeleteChargeButton';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteAndPhotosCard } from '@/components/photos/NoteAndPhotosCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useCharge } from '@/hooks/useCharge';
import type { Charge } from '@/hooks/useCharges';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useMemberNames } from '@/hooks/useMembers';
import { usePatient } from '@/hooks/usePatients';
import { invalidateAllQueries } from '@/sync/invalidation';
import { enqueueUpdate } from '@/sync/mutationQueue';

function ChargeDetail({ charge }: { charge: Charge }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useMe();
  const { formatShortDate } = useClinicTime();
  const { getMemberName } = useMemberNames();
  const patientName = usePatient(charge.patient_id).record?.full_name ?? t('common.patient');
  return (
    <Screen>
      <StackHeader
        title={t('charges.title')}
        actions={
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            disabled={isReadOnly}
            onPress={() => router.navigate(`/charges/${charge.id}/edit`)}
          />
        }
      />
      <ScreenScrollView onRefresh={invalidateAllQueries}>
        <SyncBanner />
        <ReadOnlyBanner />
        <Card>
          <ChargeProgress charge={charge} />
        </Card>
        <RowGroup>
          <DetailRow
            icon={UserRound}
            label={t('common.patient')}
            value={patientName}
            onPress={() => router.navigate(`/patients/${charge.patient_id}`)}
          />
          <DetailRow
            icon={CalendarDays}
            label={t('charges.detail.agreedOn')}
            value={formatShortDate(charge.created_at)}
          />
          <DetailRow
            icon={PenLine}
            label={t('charges.detail.addedBy')}
            value={getMemberName(charge.created_by)}
          />
        </RowGroup>
        <ChargePayments charge={charge} patientName={patientName} />
        <NoteAndPhotosCard
          owner={{ type: 'charge', id: charge.id }}
          note={charge.note}
          onSaveNote={(note) => enqueueUpdate('charge', charge, { note })}
          photoCount={charge.photo_count}
          canEdit
        />
        {isAdmin && <DeleteChargeButton charge={charge} />}
      </ScreenScrollView>
    </Screen>
  );
}

export default function ChargeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, query } = useCharge(id);
  return record ? (
    <ChargeDetail charge={record} />
  ) : (
    <RecordFallbackScreen title={t('charges.title')} query={query} />
  );
}
