import { CLOSE_CODES } from "@outlend/shared/contracts/socket";
import { ANSWER_MS, LiveSocket, QUIET_MS } from "@/api/LiveSocket";

let attempts;
let socket;

beforeEach(() => {
  jest.useFakeTimers();
  attempts = [];
  jest.spyOn(global, "WebSocket").mockImplementation((url) => {
    const attempt = { url, at: Date.now(), send: jest.fn(), close: jest.fn() };
    attempts.push(attempt);
    return attempt;
  });
  socket = new LiveSocket("https://api.outlend.example", {
    currentToken: () => "access",
    renewIfStale: async () => {},
  });
  socket.start();
});
afterEach(() => {
  socket.stop();
  global.WebSocket.mockRestore();
});

const accept = () => attempts.at(-1).onopen();

/** Closes the latest socket, and gives the seconds until the next one is opened. */
async function secondsToRetry() {
  const closedAt = Date.now();
  attempts.at(-1).onclose({ code: 1006 });
  await jest.runOnlyPendingTimersAsync();
  return (attempts.at(-1).at - closedAt) / 1000;
}

test("a secure API gets a secure socket, with the token", () => {
  expect(attempts[0].url).toBe("wss://api.outlend.example/ws?token=access");
});

test("retries back off from 1 second to 30", async () => {
  const waits = [];
  while (waits.length < 7) waits.push(await secondsToRetry());

  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test("connecting starts the backoff afresh", async () => {
  await secondsToRetry();
  await secondsToRetry();

  accept();

  expect(await secondsToRetry()).toBe(1);
});

test("waking doesn't wait for the next retry", async () => {
  attempts[0].onclose({ code: 1006 });

  socket.wake();
  await jest.advanceTimersByTimeAsync(0);

  expect(attempts).toHaveLength(2);
});

test("a line that doesn't answer a ping counts as dropped", async () => {
  accept();

  await jest.advanceTimersByTimeAsync(QUIET_MS + ANSWER_MS);

  expect(attempts[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(socket.connected).toBe(false);
});

test("a line that answers stays connected", async () => {
  accept();
  await jest.advanceTimersByTimeAsync(QUIET_MS);

  attempts[0].onmessage({ data: '{"type":"pong","data":null}' });
  await jest.advanceTimersByTimeAsync(ANSWER_MS);

  expect(socket.connected).toBe(true);
});

describe("when the token expires", () => {
  beforeEach(async () => {
    accept();
    attempts[0].onclose({ code: CLOSE_CODES.unauthenticated });
    await jest.advanceTimersByTimeAsync(0);
  });

  test("a new socket opens without a wait", () => {
    expect(attempts).toHaveLength(2);
  });

  test("the app still counts as connected", () => {
    expect(socket.connected).toBe(true);
  });

  test("a new socket that fails counts as a drop", () => {
    attempts[1].onclose({ code: 1006 });

    expect(socket.connected).toBe(false);
  });
});

test("a stopped socket makes no more attempts", async () => {
  socket.stop();

  socket.wake();
  await jest.runAllTimersAsync();

  expect(attempts).toHaveLength(1);
});
