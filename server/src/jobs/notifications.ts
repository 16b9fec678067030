import { sendMailJob, sendPushJob } from "../models/notifications/jobs";
import { queuedTask } from "./task";

export const notificationTasks = [
  queuedTask(sendPushJob, ({ push }, { userId, title, body, data }) =>
    push.send(userId, title, body, data),
  ),
  queuedTask(sendMailJob, ({ mail }, message) => mail.send(message)),
];
