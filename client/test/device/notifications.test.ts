import { getDevicePushTokenAsync } from "expo-notifications";
import { deviceNotifications } from "@/services/device/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  getDevicePushTokenAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test("the phone's push token is put in the server's terms", async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "74ab" });

  expect(await deviceNotifications.device()).toEqual({ platform: "ios", token: "74ab" });
});

test("a build without push has nothing to register", async () => {
  getDevicePushTokenAsync.mockRejectedValue(new Error("Default FirebaseApp is not initialized"));

  expect(await deviceNotifications.device()).toBeNull();
});
