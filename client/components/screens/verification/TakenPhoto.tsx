import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { FieldError } from "@/components/bases/FieldError";
import { Picture } from "@/components/bases/Picture";
import { GUIDES } from "./guides";

interface Props {
  photo: IdentityPhoto;
  uri: string;
  problem: string | undefined;
  disabled: boolean;
  onRetake(): void;
}

export function TakenPhoto({ photo, uri, problem, disabled, onRetake }: Props): ReactNode {
  const { name } = GUIDES[photo];
  return (
    <View className="flex-1 gap-2">
      <Card className={`gap-0 p-0 ${problem ? "border-danger" : "border-line"}`}>
        <Picture url={uri} alt={`Your ${name}`} contentFit="contain" className="aspect-[3/4]" />
        <Button label={`Retake ${name}`} variant="link" disabled={disabled} onPress={onRetake} />
      </Card>
      <FieldError message={problem} />
    </View>
  );
}
