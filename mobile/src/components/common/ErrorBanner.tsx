import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { translateError } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';

export interface ErrorBannerProps {
  error: Error | null;
}

export function ErrorBanner({ error }: ErrorBannerProps): ReactNode {
  return error && <Banner icon={CircleAlert} tone="red" title={translateError(error)} />;
}
