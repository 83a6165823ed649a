import type { Route } from '@playwright/test';

/** Answer with a status that the app does not retry, so that its error state shows and stays. */
export function failRequest(route: Route) {
  return route.fulfill({ status: 400 });
}
