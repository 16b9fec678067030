import { screen, userEvent } from "@testing-library/react-native";
import { spokenDay } from "@/components/selectors/CalendarDay";

/** A day of the month on show, by its `YYYY-MM-DD` date. */
export const dayButton = (date) => screen.getByLabelText(new RegExp(`^${spokenDay(date)}(,|$)`));

export const pressDay = (date) => userEvent.press(dayButton(date));
