import { randomUUID } from "expo-crypto";
import type { SecureStorage } from "@/services/secureStorage";

const STORAGE_KEY = "outlend.refreshRetryKey";

/**
 * Runs a refresh with a key that is kept, through restarts too, until the server's answer arrives.
 * The server refuses a used refresh token unless it comes with the key that first used it.
 */
export async function withRetryKey(
  storage: SecureStorage,
  refresh: (retryKey: string) => Promise<void>,
): Promise<void> {
  const retryKey = (await storage.read(STORAGE_KEY)) ?? randomUUID();
  await storage.write(STORAGE_KEY, retryKey);
  await refresh(retryKey);
  await storage.erase(STORAGE_KEY);
}
