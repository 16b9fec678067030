import type { Campus } from "@outlend/shared/contracts/campuses";
import type { ReactNode } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { MeetingPlacePicker } from "@/components/safety/MeetingPlacePicker";
import { SafetyChecklist } from "@/components/safety/SafetyChecklist";
import type { TypedCheckout } from "./checkoutFormSchema";

export function MeetingFields({ campus }: { campus: Campus }): ReactNode {
  const { control } = useFormContext<TypedCheckout>();
  return (
    <>
      <Controller
        control={control}
        name="meetingPlace"
        render={({ field, fieldState }) => (
          <MeetingPlacePicker
            campus={campus}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="safetyConfirmed"
        render={({ field, fieldState }) => (
          <SafetyChecklist
            confirmed={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
