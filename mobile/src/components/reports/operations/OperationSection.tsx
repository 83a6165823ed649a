import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { TransactionType } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { escapeRouteParam } from '@/components/ui/navigation';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';
import { buildOperationSlices, buildSlice, type OperationSlice } from '@/utils/operationSlices';

import type { ReportSectionProps } from '../reportSectionProps';
import { OperationRing } from './OperationRing';
import { OperationRow } from './OperationRow';

const TYPE_ICONS = { income: ArrowDownLeft, expense: ArrowUpRight };
// The rows move below the ring if there is no room beside it for a label and an amount.
const MIN_LABEL_WIDTH = 122;
const AMOUNT_CHARACTER_WIDTH = 7.5;
// Less than a character's width, because a label can take two lines.
const LABEL_WIDTH_PER_CHARACTER = 5;

export interface OperationSectionProps extends ReportSectionProps {
  type: TransactionType;
}

/** Income or expense by operation. Renders nothing if the period has no transaction of type. */
export function OperationSection({
  type,
  currencyReport,
  onOpenTransactions,
}: OperationSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { fontScale } = useWindowDimensions();
  const shortcuts = useShortcuts().data ?? [];
  const [isRemainderOpen, setIsRemainderOpen] = useState(false);
  const operations = currencyReport.operations.filter((operation) => operation.type === type);
  if (operations.length === 0) {
    return null;
  }

  function handleSlicePress(slice: OperationSlice): void {
    const isRemainder = slice.operations.length > 1;
    setIsRemainderOpen(isRemainder);
    if (!isRemainder) {
      // An empty operation_label selects the transactions that have no label.
      onOpenTransactions({
        type,
        operation_label: escapeRouteParam(slice.operations[0].label ?? ''),
      });
    }
  }

  const { currency } = currencyReport;
  const total = toMinorUnits(currencyReport[type]);
  const rowProps = { total, currency, onPress: handleSlicePress };
  const amountWidth = formatMoney(total, currency).length * AMOUNT_CHARACTER_WIDTH;
  const slices = buildOperationSlices(operations, shortcuts);
  const labelWidth = Math.max(
    MIN_LABEL_WIDTH,
    ...slices.map((slice) => (slice.operations[0].label?.length ?? 0) * LABEL_WIDTH_PER_CHARACTER),
  );
  const lastSlice = slices[slices.length - 1];
  const title = t(`reports.operations.${type}`);
  return (
    <Section title={title}>
      <Card
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="center"
        gap="lg"
      >
        <OperationRing slices={slices}>
          <Icon icon={TYPE_ICONS[type]} color="textSecondary" size={24} />
        </OperationRing>
        <YStack flexGrow={1} flexShrink={1} flexBasis={(labelWidth + amountWidth) * fontScale}>
          {slices.map((slice) => (
            <OperationRow key={slice.tone} slice={slice} {...rowProps} />
          ))}
        </YStack>
      </Card>
      <Sheet
        isFullHeight
        isOpen={isRemainderOpen}
        onClose={() => setIsRemainderOpen(false)}
        title={title}
      >
        <FlashList
          data={lastSlice.operations}
          renderItem={({ item }) => (
            <OperationRow slice={buildSlice([item], lastSlice.tone)} {...rowProps} />
          )}
        />
      </Sheet>
    </Section>
  );
}
