import type { ColorName } from '@/theme/colors';
import type { CurveName } from '@/utils/chartLayout';

export const CURVE_NAMES: CurveName[] = ['income', 'expense', 'previousIncome'];

export const CURVE_COLORS: Record<CurveName, ColorName> = {
  income: 'green',
  expense: 'red',
  previousIncome: 'textSecondary',
};

export const DASHED_STROKE = { strokeWidth: 1.25, strokeDasharray: [4, 4], strokeOpacity: 0.45 };
