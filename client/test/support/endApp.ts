import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { cleanupAsync } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";
import { endCacheTimers } from "./cacheTimers";
import { resetNetwork } from "./network";

const STORES_FOLDER = path.join(__dirname, "../../stores");

export function everyStore() {
  return readdirSync(STORES_FOLDER)
    .flatMap((file) => Object.values(require(path.join(STORES_FOLDER, file))))
    .filter((exported) => exported.getInitialState);
}

/** Ends the app as the phone would: memory is lost, and what was written to storage stays. */
export async function endApp() {
  await cleanupAsync();
  resetNetwork();
  endCacheTimers();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of everyStore()) store.setState(store.getInitialState(), true);
  await AsyncStorage.multiSet(stored);
  onlineManager.setOnline(true);
}
