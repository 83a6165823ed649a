import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, createTokens } from '@tamagui/core';

import { palettes } from './colors';
import { radius, size, space } from './metrics';

export const tamaguiConfig = createTamagui({
  themes: palettes,
  tokens: createTokens({ space, radius, size, color: {}, zIndex: {} }),
  animations: createAnimations({
    quick: { type: 'timing', duration: 200 },
    instant: { type: 'timing', duration: 0 },
  }),
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
