import type { SecureStore } from '@/services/secureStore';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`dev.secureStore.${key}`),
  setItem: async (key, value) => localStorage.setItem(`dev.secureStore.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`dev.secureStore.${key}`),
};
