import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { requestConfirmation } from '@/stores/confirmation';
import { reopenConflict } from '@/stores/conflictSheet';
import { groupFields, isConflict } from '@/sync/conflicts';
import { ENTITY_CONFIGS } from '@/sync/entities';
import { discardMutation, retryMutation } from '@/sync/mutationQueue';

import { MutationRow, type MutationRowProps } from './MutationRow';
import { useRecordText } from './useRecordText';

/** The reason for a rejection, the changes that were not saved, and Edit, Retry and Discard. */
export function RejectedMutationCard({ mutation }: MutationRowProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const { describeField } = useRecordText();
  const { entity, action, record, previousValues, rejection } = mutation;
  const hasForm = action !== 'delete' && entity !== 'profile';
  // Of all deleted records, only a transaction can be restored.
  const isRecordGone = rejection?.code === 'not_found' && entity !== 'transaction';
  const canResend = !isConflict(mutation) && !isRecordGone;
  const refusedFields = ENTITY_CONFIGS[entity].writableFields.filter(
    (field) => field in previousValues || field === rejection?.field,
  );
  const refusedValues = hasForm
    ? groupFields(mutation, refusedFields).map(([field]) => describeField(field, record))
    : [];

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.unsent.discardTitle'),
      message: t('sync.unsent.discardMessage'),
      confirmLabel: t('sync.unsent.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardMutation(mutation).catch(showErrorToast);
    }
  }

  return (
    <Card padding={0}>
      <MutationRow mutation={mutation} />
      <YStack gap="sm" paddingHorizontal="lg" paddingBottom="md">
        {refusedValues.map(({ label, value }) => (
          <Text key={label} selectable variant="caption" color="textSecondary">
            {label}: <Text variant="caption">{value ?? t('sync.conflict.empty')}</Text>
          </Text>
        ))}
        {rejection && (
          <Banner
            icon={CircleAlert}
            tone="red"
            title={translateErrorCode(rejection.code)}
            message={
              rejection.code === 'clinic_read_only'
                ? t('sync.unsent.sentAfterActivation')
                : undefined
            }
          />
        )}
        <XStack flexWrap="wrap" justifyContent="flex-end" gap="sm">
          <Button
            isCompact
            variant="destructiveText"
            label={t('sync.unsent.discard')}
            onPress={confirmDiscard}
          />
          {isConflict(mutation) && (
            <Button
              isCompact
              label={t('sync.unsent.review')}
              onPress={() => reopenConflict(mutation.id)}
            />
          )}
          {canResend && (
            <>
              {hasForm && (
                <Button
                  isCompact
                  variant="secondary"
                  label={t('common.edit')}
                  disabled={isReadOnly}
                  onPress={() =>
                    router.navigate(`${ENTITY_CONFIGS[entity].path}/${record.id}/edit`)
                  }
                />
              )}
              <Button
                isCompact
                label={t('common.retry')}
                onPress={() => retryMutation(mutation).catch(showErrorToast)}
              />
            </>
          )}
        </XStack>
      </YStack>
    </Card>
  );
}
