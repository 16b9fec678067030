import { zodResolver } from "@hookform/resolvers/zod";
import type { Item } from "@outlend/shared/contracts/items";
import { BLANK_CARD } from "@outlend/shared/rules/cardEntry";
import { countDays, type DateRange } from "@outlend/shared/rules/dates";
import { quoteRental } from "@outlend/shared/rules/money";
import { useRef, useState, type ReactNode } from "react";
import { FormProvider, useForm, type FieldErrors } from "react-hook-form";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { CardFields } from "@/components/payments/CardFields";
import { PayButton } from "@/components/payments/PayButton";
import { formatAmount } from "@/format/money";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useRequestBooking } from "@/hooks/bookings/useRequestBooking";
import { useRequestObstacle } from "@/hooks/items/useRequestObstacle";
import { CancellationTerms } from "./CancellationTerms";
import { checkoutFormSchema, type TypedCheckout } from "./checkoutFormSchema";
import { MeetingFields } from "./MeetingFields";
import { QuoteCard } from "./QuoteCard";

export const CHECKOUT_TITLE = "Request to borrow";

interface Props {
  item: Item;
  firstDates: DateRange;
  onRequested(bookingId: string): void;
}

export function CheckoutForm({ item, firstDates, onRequested }: Props): ReactNode {
  const [dates, setDates] = useState(firstDates);
  const [meetingTop, setMeetingTop] = useState(0);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const quote = quoteRental(item, countDays(dates));
  const obstacle = useRequestObstacle(item, dates);
  const request = useRequestBooking();
  const form = useForm({
    resolver: zodResolver(checkoutFormSchema),
    defaultValues: { meetingPlace: "", safetyConfirmed: false, card: BLANK_CARD },
    mode: "onTouched",
    shouldFocusError: false,
  });
  useAskBeforeLeaving(form.formState.isDirty);

  function scrollToProblem({ meetingPlace, safetyConfirmed }: FieldErrors<TypedCheckout>): void {
    if (meetingPlace || safetyConfirmed) page.current?.scrollTo({ y: meetingTop });
    else page.current?.scrollToEnd();
  }

  function send(): void {
    Keyboard.dismiss();
    const terms = { ...dates, itemId: item.id, totalMinor: quote.totalMinor };
    const submit = form.handleSubmit(
      (typed) => request.mutate({ ...terms, ...typed }, { onSuccess: ({ id }) => onRequested(id) }),
      scrollToProblem,
    );
    submit();
  }

  const footer = (
    <>
      <PayButton label="Send request" payment={request} obstacle={obstacle} onPress={send} />
      <Text variant="caption" className="text-center">
        {`You pay ${formatAmount(quote.rentalMinor, item.currency)} only if it's accepted.`}
      </Text>
    </>
  );
  return (
    <ScrollScreen header={<BackHeader title={CHECKOUT_TITLE} />} footer={footer} scrollRef={page}>
      <QuoteCard
        item={item}
        dates={dates}
        quote={quote}
        locked={request.isPending}
        onChangeDates={setDates}
      />
      <FormProvider {...form}>
        <View className="gap-3" onLayout={({ nativeEvent }) => setMeetingTop(nativeEvent.layout.y)}>
          <MeetingFields campus={item.campus} />
        </View>
        <View className="gap-2">
          <Text variant="subheading">How will you pay?</Text>
          <CardFields />
        </View>
      </FormProvider>
      <CancellationTerms startDate={dates.startDate} timeZone={item.campus.timeZone} />
    </ScrollScreen>
  );
}
