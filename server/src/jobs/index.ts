import { authTasks } from "./auth";
import { bookingTasks } from "./bookings";
import { campusTasks } from "./campuses";
import { messageTasks } from "./messages";
import { notificationTasks } from "./notifications";
import { paymentTasks } from "./payments";
import { photoTasks } from "./photos";
import { searchTasks } from "./search";
import type { Task } from "./task";
import { upkeepTasksFor } from "./upkeep";
import { verificationTasks } from "./verification";

const areaTasks: Task[] = [
  ...authTasks,
  ...bookingTasks,
  ...campusTasks,
  ...messageTasks,
  ...notificationTasks,
  ...paymentTasks,
  ...photoTasks,
  ...searchTasks,
  ...verificationTasks,
];

export const tasks: Task[] = [...areaTasks, ...upkeepTasksFor(areaTasks)];
