import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Text } from "./Text";

/** Rows in one card, with a hairline between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <Text variant="subheading">{title}</Text>}
      <Card className="gap-0 p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-line" : "border-line"}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
