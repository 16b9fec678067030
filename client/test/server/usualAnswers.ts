import { accountAnswers } from "./accounts";
import { bookingAnswers } from "./bookings";
import { campusAnswers } from "./campuses";
import { notificationAnswers } from "./notifications";
import { messageAnswers } from "./messages";
import { searchAnswers } from "./search";
import { storeAnswers } from "./stores";
import { verificationAnswers } from "./verification";

/** What the server says until a test says otherwise: pairs of an endpoint and its answer. */
export const usualAnswers = () => [
  ...accountAnswers(),
  ...bookingAnswers(),
  ...campusAnswers(),
  ...notificationAnswers(),
  ...messageAnswers(),
  ...searchAnswers(),
  ...storeAnswers(),
  ...verificationAnswers(),
];
