import { router } from "expo-router";
import type { ReactNode } from "react";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import type { SettingsLink } from "./settingsGroups";

export function LinkGroup({ title, links }: { title?: string; links: SettingsLink[] }): ReactNode {
  return (
    <RowGroup title={title}>
      {links.map(({ link, ...row }) => (
        <Row key={link} {...row} onPress={() => router.push(link)} />
      ))}
    </RowGroup>
  );
}
