import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { HelplineRow } from "@/components/safety/HelplineRow";
import { GUIDE } from "@/content/guide";
import { EMERGENCY, KIDS_HELPLINE, MORE_HELPLINES } from "@/content/helplines";
import { useSignInStore } from "@/stores/signIn";
import { GuideSectionCard } from "./GuideSectionCard";

const SPACE_ABOVE_SECTION = 8;

export function SafetyGuideScreen(): ReactNode {
  const { section: linkedId = "" } = useLocalSearchParams<{ section?: string }>();
  const signedIn = useSignInStore((state) => state.tokens !== null);
  const [expanded, setExpanded] = useState<Record<string, boolean>>({ [linkedId]: true });
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const arrived = useRef(false);

  function scrollToLinkedSection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (arrived.current) return;
    arrived.current = true;
    // The scroll view learns its content's height a frame after the layout.
    requestAnimationFrame(() =>
      scroll.current?.scrollTo({ y: layout.y - SPACE_ABOVE_SECTION, animated: false }),
    );
  }

  return (
    <ScrollScreen header={<BackHeader title="Safety guide" />} scrollRef={scroll}>
      <RowGroup title="Need help now? Tap to call">
        <HelplineRow helpline={EMERGENCY} />
        <HelplineRow helpline={KIDS_HELPLINE} />
      </RowGroup>

      <Text variant="subheading">Borrowing and lending safely</Text>
      {Object.entries(GUIDE).map(([id, section]) => (
        <View
          key={id}
          className="-mt-2"
          onLayout={id === linkedId ? scrollToLinkedSection : undefined}
        >
          <GuideSectionCard
            section={section}
            expanded={expanded[id] ?? false}
            onToggle={() => setExpanded({ ...expanded, [id]: !expanded[id] })}
          />
        </View>
      ))}

      {signedIn && (
        <RowGroup title="In Outlend">
          <Row
            icon="flag-outline"
            title="Report a user"
            onPress={() => router.push("/report-user")}
          />
          <Row
            icon="ban-outline"
            title="Blocked users"
            onPress={() => router.push("/blocked-users")}
          />
        </RowGroup>
      )}
      <RowGroup title="More people to call">
        {MORE_HELPLINES.map((helpline) => (
          <HelplineRow key={helpline.name} helpline={helpline} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
