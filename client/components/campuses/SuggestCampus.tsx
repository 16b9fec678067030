import {
  campusKindSchema,
  type Campus,
  type CampusSuggestion,
} from "@outlend/shared/contracts/campuses";
import { CAMPUS_KIND_NAMES } from "@outlend/shared/rules/campusWords";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { FormField } from "@/components/bases/FormField";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { CAMPUS_ICONS } from "@/components/cards/campusIcons";
import { BackHeader } from "@/components/header/BackHeader";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useSuggestCampus } from "@/hooks/campuses/useSuggestCampus";
import { LikelyDuplicates } from "./LikelyDuplicates";
import { NearestCampusField } from "./NearestCampusField";

interface Props {
  /** The picker holds the form, so that going back to the list loses nothing typed. */
  form: UseFormReturn<CampusSuggestion>;
  onPick(campus: Campus): void;
  onBack(): void;
}

export function SuggestCampus({ form, onPick, onBack }: Props): ReactNode {
  const { control, handleSubmit, setError, setValue } = form;
  const { errors } = useFormState({ control });
  const [name, kind, locality] = useWatch({ control, name: ["name", "kind", "locality"] });
  const [nearest, setNearest] = useState<Campus | null>(null);
  const suggest = useSuggestCampus();

  const submit = handleSubmit((suggestion) =>
    suggest.mutate(suggestion, {
      onSuccess: (campus) => onPick(campus),
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  function chooseNearest(campus: Campus): void {
    setNearest(campus);
    setValue("nearestCampusId", campus.id);
    form.clearErrors("nearestCampusId");
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Suggest a campus" onBack={onBack} />}
      footer={<SubmitButton label="Suggest and use it" mutation={suggest} onPress={submit} />}
    >
      <Text className="text-muted">
        You can use it straight away. Others can choose it once we&apos;ve checked it.
      </Text>
      <FormField
        control={control}
        name="name"
        label="Campus name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={100}
      />
      <FormField
        control={control}
        name="locality"
        label="Suburb or town"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
      />
      <LikelyDuplicates name={name} locality={locality} nearest={nearest} onPick={onPick} />
      <View className="gap-0.5">
        <Text variant="label">What is it?</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {campusKindSchema.options.map((option) => (
            <Chip
              key={option}
              icon={CAMPUS_ICONS[option]}
              label={CAMPUS_KIND_NAMES[option]}
              selected={option === kind}
              onPress={() => setValue("kind", option)}
            />
          ))}
        </View>
      </View>
      <NearestCampusField
        value={nearest}
        onChange={chooseNearest}
        locality={locality}
        error={errors.nearestCampusId?.message}
      />
    </ScrollScreen>
  );
}
