import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { ActingWebSocket } from "./ActingWebSocket";
import { cacheTimers } from "./cacheTimers";
import { endApp } from "./endApp";

configure({ asyncUtilTimeout: 20_000 });

timeoutManager.setTimeoutProvider(cacheTimers);
notifyManager.setNotifyFunction((notify) => act(notify));
global.WebSocket = ActingWebSocket;

afterEach(async () => {
  await endApp();
  await AsyncStorage.clear();
  jest.useRealTimers();
});
