import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { Text } from "@/components/bases/Text";
import type { GuideSection } from "@/content/guide";

interface Props {
  section: GuideSection;
  expanded: boolean;
  onToggle(): void;
}

export function GuideSectionCard({ section, expanded, onToggle }: Props): ReactNode {
  const { icon, title, summary, points } = section;
  return (
    <Card className="gap-0 p-0">
      <Pressable
        role="button"
        aria-expanded={expanded}
        onPress={onToggle}
        className="active:opacity-60"
      >
        <Row
          title={title}
          detail={summary}
          leading={<IconCircle icon={icon} tone="safety" />}
          trailing={
            <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} colour="muted" />
          }
        />
      </Pressable>
      {expanded && (
        <View className="gap-4 border-t border-line p-4">
          {points.map(({ lead, text }) => (
            <View key={lead} className="gap-0.5">
              <Text className="font-semibold">{lead}</Text>
              <Text className="text-muted">{text}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
