import { authTasks } from "./auth";
import { campusTasks } from "./campuses";
import { messageTasks } from "./messages";
import { notificationTasks } from "./notifications";
import { photoTasks } from "./photos";
import { searchTasks } from "./search";
import type { Task } from "./task";

export const tasks: Task[] = [
  ...authTasks,
  ...campusTasks,
  ...messageTasks,
  ...notificationTasks,
  ...photoTasks,
  ...searchTasks,
];
