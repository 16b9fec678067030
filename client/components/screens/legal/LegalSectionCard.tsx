import type { LegalSection } from "@outlend/shared/legal/legalPage";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";

export function LegalSectionCard({ section }: { section: LegalSection }): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <Text variant="heading">{section.heading}</Text>
      {section.paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {section.points?.map((point) => (
        <View key={point} className="flex-row gap-2.5">
          <Text aria-hidden className="font-bold text-brand">
            •
          </Text>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Card>
  );
}
