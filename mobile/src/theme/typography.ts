import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** One family per weight: Android does not select a loaded font by fontWeight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 40, lineHeight: 46, letterSpacing: -1, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold' },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.1, weight: 'regular' },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.5;
