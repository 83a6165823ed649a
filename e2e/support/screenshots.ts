import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import * as en from '@/i18n/locales/en';
import * as tr from '@/i18n/locales/tr';

import { ApiClient } from './apiClient';
import { signIn } from './app';
import { getDevToolsSession } from './devTools';
import { test as base, expect } from './fixtures';

export const DEMO_ADMIN_EMAIL = 'selin@marmara.example';
export const DEMO_ASSISTANT_EMAIL = 'elif@marmara.example';

const AXE_RULES = [
  'color-contrast',
  'label',
  'button-name',
  'link-name',
  'image-alt',
  'role-img-alt',
  'svg-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
];

export interface Appearance {
  language: 'en' | 'tr';
}

interface Fixtures {
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Sign in with the project's language and theme. Defaults to the demo clinic's administrator. */
  openApp: (member?: ApiClient) => Promise<ApiClient>;
  /** Save a screenshot, and report missing labels and contrast faults. */
  captureScreen: (name: string) => Promise<void>;
}

async function waitUntilStill(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' });
    const isStill = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStill).toBe(true);
  }).toPass({ intervals: [150] });
}

export const test = base.extend<Appearance & Fixtures>({
  language: ['en', { option: true }],
  t: async ({ language }, provide) => {
    const resources = { en: { translation: en }, tr: { translation: tr } };
    const translate = await createInstance().init({
      lng: language,
      resources,
      interpolation: { escapeValue: false },
    });
    await provide((key, values) => translate(key, { ...values }));
  },
  openApp: async ({ page, language }, provide) => {
    await provide(async (member) => {
      const client = member ?? (await ApiClient.signIn(DEMO_ADMIN_EMAIL));
      await client.sendRequest('PATCH', '/me', { locale: language, theme: 'system' });
      await signIn(page, client);
      return client;
    });
  },
  captureScreen: async ({ page, language, colorScheme, viewport }, provide) => {
    const devTools = await getDevToolsSession(page);
    const insets = viewport!.width > 320 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(async (name) => {
      await waitUntilStill(page);
      await page.screenshot({
        path: `screenshots/${viewport!.width}-${colorScheme}-${language}/${name}.png`,
      });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(AXE_RULES)
        .analyze();
      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
      expect.soft(faults, `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
