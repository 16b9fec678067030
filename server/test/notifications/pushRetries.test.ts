import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const OUTAGE = new Error("The push service is down");

async function pushANotice() {
  await aNotice(server, await aStudent(server));
  await runDueJobs(server);
}

test("a push that fails once is delivered by the retry", async () => {
  jest.spyOn(server.push, "send").mockRejectedValueOnce(OUTAGE);
  await pushANotice();
  expect(server.push.sent).toMatchObject([
    { title: "Request accepted", data: { link: "/bookings" } },
  ]);
});

test("a push that keeps failing is tried once and retried three times", async () => {
  const send = jest.spyOn(server.push, "send").mockRejectedValue(OUTAGE);
  await pushANotice();
  expect(send).toHaveBeenCalledTimes(4);
});

test("a push's last failure is logged with its cause", async () => {
  jest.spyOn(server.push, "send").mockRejectedValue(OUTAGE);
  await pushANotice();
  expect(server.logs.map(({ msg }) => msg)).toContainEqual(
    expect.stringMatching(/send_push.*attempt 4 of 4.*The push service is down/),
  );
});
