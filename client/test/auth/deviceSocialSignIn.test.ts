import { APPLE_ISSUER } from "@outlend/shared/contracts/socialSignIn";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { deviceSocialSignIn } from "@/services/device/socialSignIn";
import { REDIRECT_URI } from "@/services/socialSignIn";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));

const APPLE = { name: "Apple", issuer: APPLE_ISSUER, clientId: "app.outlend" };
const UNI = { name: "Uni", issuer: "https://login.uni.example", clientId: "outlend" };

test("Apple is offered only on iOS", () => {
  expect(deviceSocialSignIn.supports(APPLE)).toBe(Platform.OS === "ios");
});

test("a registration for Android is offered only there", () => {
  const offered = deviceSocialSignIn.supports({ ...UNI, platform: "android" });

  expect(offered).toBe(Platform.OS === "android");
});

test("Apple is given the nonce, and gives back its token, its code and the name", async () => {
  const fullName = { givenName: "Riley", familyName: "Chen" };
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `for-${nonce}`,
    authorizationCode: "code",
    fullName,
  }));

  const identity = await deviceSocialSignIn.prompt(APPLE, "nonce");

  expect(identity).toEqual({ idToken: "for-nonce", authorizationCode: "code", name: "Riley Chen" });
});

test("closing Apple's sheet is no error", async () => {
  signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await deviceSocialSignIn.prompt(APPLE, "nonce")).toBeNull();
});

test("the link back from an issuer opens no screen, while other links do", () => {
  expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=1` })).toBeNull();
  expect(redirectSystemPath({ path: "outlend://saved" })).toBe("outlend://saved");
});
