import { IDENTITY_PHOTOS, type IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { FormIntro } from "@/components/bases/FormIntro";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { GUIDES } from "./guides";
import { VerifyPage } from "./VerifyPage";

interface Props {
  photo: IdentityPhoto;
  /** Below the main button. */
  otherAction: ReactNode;
  onTake(photo: IdentityPhoto): void;
  onBack?(): void;
}

export function PhotoGuide({ photo, otherAction, onTake, onBack }: Props): ReactNode {
  const { title, why, action, Drawing, tips } = GUIDES[photo];
  const footer = (
    <>
      <Button label={action} icon="camera-outline" onPress={() => onTake(photo)} />
      {otherAction}
    </>
  );
  return (
    <VerifyPage step={IDENTITY_PHOTOS.indexOf(photo) + 1} onBack={onBack} footer={footer}>
      <FormIntro title={title} message={why} />
      <Card className="gap-0 p-0">
        <View aria-hidden className="h-48 bg-brand-tint p-2">
          <Drawing />
        </View>
        <View className="gap-3 p-3">
          {tips.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3">
              <Icon name={icon} colour="brand" />
              <Text variant="label" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <SafetyReminder moment="verify" />
    </VerifyPage>
  );
}
