import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

/** All of the phone's ordinary storage, as one text. */
export const everythingStored = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

/** Waits until the answers that the app keeps through a restart hold this text. */
export const untilCached = (text) =>
  waitFor(async () => expect(await AsyncStorage.getItem("outlend.cache")).toContain(text));
