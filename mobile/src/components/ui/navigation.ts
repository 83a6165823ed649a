import * as Linking from 'expo-linking';
import { router } from 'expo-router';

import { i18n } from '@/i18n';
import { showToast } from '@/stores/toast';

/** Go back, or to Today if a link or a notification opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function isFormRoute(path: string): boolean {
  return path.endsWith('/new') || path.endsWith('/edit');
}

/** useLocalSearchParams decodes a value a second time, which would corrupt "%20 indirim". */
export function escapeRouteParam(text: string): string {
  return text.replaceAll('%', '%25');
}

/** Open url in another app, or tell the user that none handles it. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: i18n.t('errors.noAppForLink'), isError: true }),
  );
}
