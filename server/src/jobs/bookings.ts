import { withLockedBooking } from "../models/bookings/bookingRow";
import { checkBooking, checkDueBookings } from "../models/bookings/checkBooking";
import { checkBookingJob } from "../models/bookings/saveBooking";
import { revealReviews, revealReviewsJob } from "../models/reviews/revealReviews";
import { queuedTask, scheduledTask } from "./task";

export const bookingTasks = [
  queuedTask(checkBookingJob, (context, { id }) => checkBooking(context, id)),
  scheduledTask("check_bookings", "0 * * * *", checkDueBookings),
  queuedTask(revealReviewsJob, (context, { id }) => withLockedBooking(context, id, revealReviews)),
];
