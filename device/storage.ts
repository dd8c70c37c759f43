import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoSecureStore from 'expo-secure-store';

import type { KeyValueStore, SecureStore } from '@/types/storage';

export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    getValues: async (keys) => {
      // AsyncStorage rejects an empty list of keys to read or remove.
      const valueByKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
      return keys.map((key) => valueByKey.get(key) ?? null);
    },
    setEntries: (entries) => AsyncStorage.multiSet(entries),
    removeKeys: async (keys) => {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export function createSecureStore(): SecureStore {
  return {
    getValue: ExpoSecureStore.getItemAsync,
    setValue: ExpoSecureStore.setItemAsync,
    removeKey: ExpoSecureStore.deleteItemAsync,
  };
}
