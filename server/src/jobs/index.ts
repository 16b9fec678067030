import { authTasks } from "./auth";
import { notificationTasks } from "./notifications";
import { photoTasks } from "./photos";
import { searchTasks } from "./search";
import type { Task } from "./task";

export const tasks: Task[] = [...authTasks, ...notificationTasks, ...photoTasks, ...searchTasks];
