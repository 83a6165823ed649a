import { styled, View, type ViewProps } from '@tamagui/core';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { radius } from '@/theme/metrics';

export const Card = styled(View, { padding: 'lg', borderRadius: 'card', backgroundColor: 'card' });

export const Divider = styled(View, { height: 1, backgroundColor: 'border' });

/** A card of rows, with a divider between each two. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card padding={0} overflow="hidden" {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider marginHorizontal="lg" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const topRadius = isFirst ? radius.card : 0;
  const bottomRadius = isLast ? radius.card : 0;
  return (
    <View
      overflow="hidden"
      backgroundColor="card"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider marginHorizontal="lg" />}
      {children}
    </View>
  );
}
