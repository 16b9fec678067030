import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { Notice } from "@/components/bases/Notice";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";

/** Says so when the phone itself isn't letting notifications through. */
export function PermissionCard(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Card>
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Notifications are off on this phone"
        message="You could miss a request, or the day an outfit is due back."
      />
      {permission === "unasked" ? (
        <Button label="Turn on notifications" onPress={ask} />
      ) : (
        <Button label="Open Settings" onPress={() => Linking.openSettings()} />
      )}
    </Card>
  );
}
