import { Linking } from "react-native";
import type { Permission } from "@/services/permission";
import { askToConfirm } from "@/stores/confirmation";

interface GuardedService {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
}

/** Gives the reason before the phone asks, and offers Settings after a refusal. */
export async function obtainPermission(
  service: GuardedService,
  name: "camera" | "location",
  reason: string,
): Promise<boolean> {
  let permission = await service.permission();
  if (permission === "unasked") {
    const question = { title: `Use your ${name}?`, message: reason, action: "Continue" };
    if (await askToConfirm(question)) permission = await service.askPermission();
  }
  if (permission === "denied") {
    const wantsSettings = await askToConfirm({
      title: `Your ${name} is off for Outlend`,
      message: `${reason} You can turn it on in Settings.`,
      action: "Open Settings",
    });
    if (wantsSettings) await Linking.openSettings();
  }
  return permission === "granted";
}
