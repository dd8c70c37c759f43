import type { FakeStorage } from '@/dev/fakes/key-value-store';

export const browserStorage: FakeStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};
