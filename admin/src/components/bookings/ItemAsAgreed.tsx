import type { BookingFile } from "@outlend/shared/contracts/moderation/bookings";
import { COLOUR_DETAILS, sizePhrase } from "@outlend/shared/rules/lists";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Facts } from "@/components/ui/Facts";
import { Photos } from "@/components/ui/Photos";
import { formatDay, formatMoney } from "@/format";

export function ItemAsAgreed({ file }: { file: BookingFile }): ReactNode {
  const { item, currency } = file;
  return (
    <Card title="The outfit as agreed">
      <Photos photos={item.photos} of={item.title} />
      {item.description && <p className="typed text-sm">{item.description}</p>}
      <Facts
        of={{
          Listed: [item.label, sizePhrase(item.size), COLOUR_DETAILS[item.colour].name]
            .filter(Boolean)
            .join(" · "),
          "Care note": item.careNote || null,
          Dates: `${formatDay(file.startDate)} to ${formatDay(file.endDate)}`,
          "Meeting place": file.meetingPlace,
          Rental: formatMoney(file.rentalMinor, currency),
          Deposit: formatMoney(file.depositMinor, currency),
        }}
      />
    </Card>
  );
}
