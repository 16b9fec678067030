import type { ReactNode } from "react";
import { View } from "react-native";
import { useReadAloud } from "@/hooks/app/useReadAloud";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useReadAloud(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1">
      <Icon name="alert-circle" size={17} colour="danger" />
      <Text role="alert" aria-live="polite" variant="caption" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}
