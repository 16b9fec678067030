import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { isFinished } from "@outlend/shared/rules/bookingStates";
import { CLEANING_NOTE } from "@outlend/shared/rules/listings";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Chevron } from "@/components/bases/Chevron";
import { PhotoViewer } from "@/components/bases/PhotoViewer";
import { Picture } from "@/components/bases/Picture";
import { Sheet } from "@/components/bases/Sheet";
import { Text } from "@/components/bases/Text";
import { RentalHeading } from "@/components/cards/RentalHeading";
import { formatDue } from "@/format/bookings";
import { formatFacts } from "@/format/outfits";

/** Opens the listing as it was agreed, since the live one may have changed or gone. */
export function AgreedOutfit({ booking }: { booking: Booking }): ReactNode {
  const { item, state } = booking;
  const [open, setOpen] = useState(false);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const due = formatDue(booking.endDate, { late: state === "late" });
  const noLongerDue = isFinished(state) || state === "returned" || state === "disputed";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="border-b border-line pb-3 active:opacity-60"
      >
        <RentalHeading
          title={item.title}
          coverUrl={booking.coverUrl}
          dates={booking}
          detail={noLongerDue ? formatFacts(item) : due}
          trailing={<Chevron />}
        />
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title="What was agreed">
        <View className="flex-row flex-wrap gap-2">
          {item.photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={`Enlarge photo ${index + 1} of ${item.photos.length}`}
              onPress={() => setEnlarged(index)}
              className="w-[31%] active:opacity-70"
            >
              <Picture url={photo.gridUrl} className="aspect-[3/4] rounded-control" />
            </Pressable>
          ))}
        </View>
        <View>
          <Text variant="heading">{item.title}</Text>
          <Text variant="detail">{formatFacts(item)}</Text>
        </View>
        {item.description ? <Text>{item.description}</Text> : null}
        <Text variant="detail">{`${CLEANING_NOTE} ${item.careNote}`}</Text>
      </Sheet>
      <PhotoViewer
        urls={item.photos.map(({ url }) => url)}
        openAt={enlarged}
        onClose={() => setEnlarged(null)}
      />
    </>
  );
}
