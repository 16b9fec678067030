import { suggestMeetingPlaces, type MeetingCampus } from "@outlend/shared/rules/meetingPlaces";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/bases/Chip";

interface Props {
  campus: MeetingCampus;
  onPick(sentence: string): void;
}

export function MeetingChips({ campus, onPick }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestMeetingPlaces(campus).map(({ label, place }, index) => (
        <Chip
          key={label}
          label={label}
          icon={index === 0 ? "location-outline" : undefined}
          accessibilityHint="Writes a message that suggests meeting there"
          onPress={() => onPick(`Can we meet at ${place}?`)}
        />
      ))}
    </ScrollView>
  );
}
