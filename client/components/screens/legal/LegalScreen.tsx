import { legalPage, legalPageNameSchema } from "@outlend/shared/legal";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/bases/Notice";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { BackHeader } from "@/components/header/BackHeader";
import { UnknownLinkScreen } from "@/components/screens/app/UnknownLinkScreen";
import { useMarket } from "@/hooks/app/useMarket";
import { LegalSectionCard } from "./LegalSectionCard";

export function LegalScreen(): ReactNode {
  const name = legalPageNameSchema.safeParse(useLocalSearchParams().page);
  const { minimumAge, supportEmail = "our support team" } = useMarket();
  if (!name.success) return <UnknownLinkScreen />;

  const { title, summary, sections } = legalPage(name.data, { minimumAge, supportEmail });
  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <Notice tone="brand" title="In short" message={summary} />
      {sections.map((section) => (
        <LegalSectionCard key={section.heading} section={section} />
      ))}
    </ScrollScreen>
  );
}
