import type { ReactNode } from "react";
import { Screen } from "@/components/bases/Screen";
import { BrowseHeader } from "./BrowseHeader";
import { Results } from "./Results";

export function BrowseScreen(): ReactNode {
  return (
    <Screen header={<BrowseHeader />}>
      <Results />
    </Screen>
  );
}
