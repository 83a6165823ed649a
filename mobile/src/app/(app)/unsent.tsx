import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { UnsentUploadRow } from '@/components/photos/UnsentUploadRow';
import { MutationRow } from '@/components/sync/MutationRow';
import { RejectedMutationCard } from '@/components/sync/RejectedMutationCard';
import { Banner } from '@/components/ui/Banner';
import { Card, RowGroupItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentMutations } from '@/hooks/useMutationQueue';
import { useUnsentUploads } from '@/hooks/useUploads';

export default function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutations = useUnsentMutations();
  const uploads = useUnsentUploads();
  const rejected = mutations.filter(({ status }) => status === 'rejected');
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  const pending = [...mutations, ...uploads].filter(({ status }) => status === 'pending');

  const header = (
    <YStack gap="md">
      {!isOnline && (
        <Banner
          icon={CloudOff}
          tone="amber"
          title={t('common.offline')}
          message={t('sync.unsent.offlineMessage')}
        />
      )}
      <ReadOnlyBanner />
      {rejected.length + failedUploads.length > 0 && (
        <Section title={t('sync.unsent.rejected')}>
          {rejected.map((mutation) => (
            <RejectedMutationCard key={mutation.id} mutation={mutation} />
          ))}
          {failedUploads.map((upload) => (
            <Card key={upload.id} padding={0}>
              <UnsentUploadRow upload={upload} />
            </Card>
          ))}
        </Section>
      )}
      {pending.length > 0 && <Section title={t('sync.unsent.pending')} />}
      {mutations.length + uploads.length === 0 && (
        <EmptyState
          subject="list"
          icon={Check}
          tone="green"
          title={t('sync.unsent.empty.title')}
          message={t('sync.unsent.empty.message')}
        />
      )}
    </YStack>
  );

  return (
    <Screen>
      <StackHeader title={t('sync.unsent.title')} />
      {/* Rows leave quickly here, and FlashList throws if a removed row reports its layout. */}
      <FlatList
        data={pending}
        keyExtractor={({ id }) => id}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === pending.length - 1}>
            {'entity' in item ? <MutationRow mutation={item} /> : <UnsentUploadRow upload={item} />}
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
