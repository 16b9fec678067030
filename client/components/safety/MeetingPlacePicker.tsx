import {
  MAX_MEETING_PLACE_LENGTH,
  meetingPlaceProblem,
  suggestMeetingPlaces,
  type MeetingCampus,
} from "@outlend/shared/rules/meetingPlaces";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";
import { Chip } from "@/components/bases/Chip";
import { FieldError } from "@/components/bases/FieldError";
import { Text } from "@/components/bases/Text";
import { TextField } from "@/components/bases/TextField";

/** Half-typed words, such as the "home" of "Homebush", shouldn't draw a warning. */
const TYPING_PAUSE_MS = 600;

interface Props {
  campus: MeetingCampus;
  value: string;
  onChange(place: string): void;
  error?: string;
}

export function MeetingPlacePicker({ campus, value, onChange, error }: Props): ReactNode {
  const suggestions = suggestMeetingPlaces(campus);
  const suggested = suggestions.some(({ place }) => place === value);
  const [ownPlace, setOwnPlace] = useState(suggested ? "" : value);
  const [elsewhere, setElsewhere] = useState(ownPlace !== "");
  const [settledPlace] = useDebounce(ownPlace, TYPING_PAUSE_MS);

  function chooseSuggestion(place: string): void {
    setElsewhere(false);
    onChange(place);
  }

  function chooseOwn(place: string): void {
    setElsewhere(true);
    setOwnPlace(place);
    onChange(place);
  }

  return (
    <View className="gap-2">
      <Text variant="subheading">Where will you meet?</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(({ label, place }) => (
          <Chip
            key={label}
            label={label}
            selected={!elsewhere && place === value}
            onPress={() => chooseSuggestion(place)}
          />
        ))}
        <Chip label="Somewhere else" selected={elsewhere} onPress={() => chooseOwn(ownPlace)} />
      </View>
      {elsewhere ? (
        <TextField
          label="Meeting place"
          hint="Somewhere busy, like a café or a station. Never a home."
          value={ownPlace}
          onChangeText={chooseOwn}
          error={error ?? meetingPlaceProblem(settledPlace) ?? undefined}
          maxLength={MAX_MEETING_PLACE_LENGTH}
          autoFocus={ownPlace === ""}
          autoComplete="off"
          returnKeyType="done"
        />
      ) : (
        <FieldError message={error} />
      )}
    </View>
  );
}
