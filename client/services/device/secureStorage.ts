import * as SecureStore from "expo-secure-store";
import type { SecureStorage } from "../secureStorage";

/** No backup carries a sign-in to another iPhone, and a refresh can finish as the screen locks. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key) => SecureStore.deleteItemAsync(key),
};
