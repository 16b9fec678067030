import {
  COLOUR_DETAILS,
  COLOURS,
  EVENT_TYPE_NAMES,
  EVENT_TYPES,
  sizeName,
  SIZES,
  type EventType,
} from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Swatch } from "@/components/badges/Swatch";
import { Chip } from "@/components/bases/Chip";
import { TextField } from "@/components/bases/TextField";
import { PickerField } from "@/components/selectors/PickerField";
import { ChipField } from "./ChipField";
import { LabelField } from "./LabelField";
import type { StepProps } from "./stepProps";

export function DetailsStep({ draft, change, problems }: StepProps): ReactNode {
  function toggleEvent(event: EventType): void {
    const others = draft.eventTypes.filter((chosen) => chosen !== event);
    change({ eventTypes: draft.eventTypes.includes(event) ? others : [...others, event] });
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Green satin midi dress"
        returnKeyType="done"
        value={draft.title}
        onChangeText={(title) => change({ title })}
        error={problems.title}
      />
      <View className="flex-row gap-3">
        <PickerField
          label="Size"
          options={SIZES}
          nameOf={sizeName}
          value={draft.size}
          onChange={(size) => change({ size })}
          error={problems.size}
        />
        <PickerField
          label="Colour"
          options={COLOURS}
          nameOf={(colour) => COLOUR_DETAILS[colour].name}
          leading={draft.colour ? <Swatch colour={draft.colour} size={18} /> : null}
          value={draft.colour}
          onChange={(colour) => change({ colour })}
          error={problems.colour}
        />
      </View>
      <LabelField
        value={draft.label}
        onChange={(label) => change({ label })}
        error={problems.label}
      />
      <ChipField
        label="What's it good for?"
        hint="Borrowers search by event, so pick all that fit."
      >
        {EVENT_TYPES.map((event) => (
          <Chip
            key={event}
            label={EVENT_TYPE_NAMES[event]}
            selected={draft.eventTypes.includes(event)}
            onPress={() => toggleEvent(event)}
          />
        ))}
      </ChipField>
      <TextField
        label="Description (optional)"
        placeholder="How it fits, the fabric, and any marks or wear"
        multiline
        value={draft.description}
        onChangeText={(description) => change({ description })}
        error={problems.description}
      />
      <TextField
        label="Care note (optional)"
        placeholder="No fake tan, please"
        hint="Your listing already says that you do the cleaning."
        returnKeyType="done"
        value={draft.careNote}
        onChangeText={(careNote) => change({ careNote })}
        error={problems.careNote}
      />
    </>
  );
}
