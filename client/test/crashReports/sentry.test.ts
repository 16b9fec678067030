import * as Sentry from "@sentry/react-native";
import { startCrashReports } from "@/services/device/crashReports";
import { memoryServerForEachTest } from "../server/memoryServer";

// The DSN points here, so anything that got past the watched transport would fail the test.
const server = memoryServerForEachTest();

const MESSAGE = "see you at the library";
const PHOTO = "file:///cache/selfie.jpg";
const TOKEN = "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJtaWEifQ.c2lnbmF0dXJl";
const LATITUDE = "33.9173";
const CARD = "4242 4242 4242 4242";
const PRIVATE = { MESSAGE, PHOTO, TOKEN, LATITUDE, CARD };

// As in a release build, where the SDK doesn't ask Metro about stack frames.
beforeEach(() => {
  jest.replaceProperty(global, "__DEV__", false);
});
afterEach(async () => {
  Sentry.getIsolationScope().clear();
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
  jest.restoreAllMocks();
});

/** Runs the real SDK, and gives all that it would have sent during `action`, as text. */
async function sentDuring(action) {
  const reports = startCrashReports(`http://key@${new URL(server.apiUrl).host}/1`);
  const send = jest.spyOn(Sentry.getClient().getTransport(), "send").mockResolvedValue({});
  action(reports);
  await Sentry.flush();
  return JSON.stringify(send.mock.calls);
}

function expectNothingPrivate(sent) {
  expect(sent).toContain('"type":"Error"');
  for (const value of Object.values(PRIVATE)) expect(sent).not.toContain(value);
}

test("without a DSN, Sentry is never started", () => {
  startCrashReports(undefined);

  expect(Sentry.getClient()).toBeUndefined();
});

test("an error is sent with the requests that led to it", async () => {
  const sent = await sentDuring((reports) => {
    Sentry.addBreadcrumb({ type: "http", data: { url: "https://outlend.example/items" } });
    reports.report(new TypeError("Cannot read property 'title' of undefined"));
  });

  expect(sent).toContain("Cannot read property 'title' of undefined");
  expect(sent).toContain("https://outlend.example/items");
});

test("an error whose message is removed keeps its type and its stack", async () => {
  const sent = await sentDuring(function sendChat(reports) {
    reports.report(new RangeError(MESSAGE));
  });

  expect(sent).toMatch(/RangeError.*sendChat/);
});

test("text that is thrown in place of an error is removed", async () => {
  expectNothingPrivate(await sentDuring((reports) => reports.report(MESSAGE)));
});

test("a request's query and body are left out", async () => {
  const sent = await sentDuring((reports) => {
    const url = `https://outlend.example/items?lat=-${LATITUDE}&token=${TOKEN}`;
    Sentry.addBreadcrumb({ type: "http", data: { url, body: PRIVATE } });
    Sentry.addBreadcrumb({ type: "http", data: { url: PHOTO } });
    reports.report(new Error("It broke"));
  });

  expectNothingPrivate(sent);
});

test("console lines and taps are left out", async () => {
  const sent = await sentDuring((reports) => {
    Sentry.addBreadcrumb({ category: "console", message: MESSAGE, data: { arguments: [PRIVATE] } });
    Sentry.addBreadcrumb({ category: "touch", type: "user", message: MESSAGE });
    reports.report(new Error("It broke"));
  });

  expectNothingPrivate(sent);
});

test("data on the error or its scope is left out", async () => {
  const sent = await sentDuring((reports) => {
    Sentry.setExtras(PRIVATE);
    Sentry.setContext("checkout", PRIVATE);
    Sentry.setUser(PRIVATE);
    reports.report(Object.assign(new Error("It broke"), { config: PRIVATE }));
  });

  expectNothingPrivate(sent);
});

test.each([
  ["message text", MESSAGE],
  ["message text over several lines", `Hi!\nat four, ${MESSAGE}\n${PHOTO}`],
  ["a socket frame", JSON.stringify({ type: "message:new", data: PRIVATE })],
  ["a photo", PHOTO],
  ["a token", `Bearer ${TOKEN}`],
  ["coordinates", `-${LATITUDE}, 151.2313`],
  ["a card", CARD],
])("%s in an error or its cause is removed", async (_, quoted) => {
  const sent = await sentDuring((reports) => {
    reports.report(new Error(`It broke on ${quoted}`, { cause: new Error(quoted) }));
  });

  expectNothingPrivate(sent);
});
