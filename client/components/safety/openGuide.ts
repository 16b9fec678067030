import { router } from "expo-router";
import type { GuideSectionId } from "@/content/guide";

export function openGuide(section: GuideSectionId): void {
  router.push({ pathname: "/safety", params: { section } });
}
