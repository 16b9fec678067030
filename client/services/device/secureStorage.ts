import * as SecureStore from "expo-secure-store";
import type { SecureStorage } from "../secureStorage";

export const deviceSecureStorage: SecureStorage = {
  read: SecureStore.getItemAsync,
  write: SecureStore.setItemAsync,
  erase: SecureStore.deleteItemAsync,
};
