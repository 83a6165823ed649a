import { styled, View } from '@tamagui/core';

/** Two items at the ends of a line. The second moves to its own line if both do not fit. */
export const WrappingLine = styled(View, {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  columnGap: 'sm',
});
