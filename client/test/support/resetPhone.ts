import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { ActingWebSocket } from "./ActingWebSocket";
import { endApp } from "./endApp";

configure({ asyncUtilTimeout: 20_000 });

// The cache's clean-up timers run for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});
notifyManager.setNotifyFunction((notify) => act(notify));
global.WebSocket = ActingWebSocket;

afterEach(async () => {
  await endApp();
  await AsyncStorage.clear();
  jest.useRealTimers();
});
