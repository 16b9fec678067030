import { authEndpoints } from "@outlend/shared/contracts/auth";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { onlineManager } from "@tanstack/react-query";
import { createApi } from "@/api/createApi";
import { useSignInStore } from "@/stores/signIn";
import { fakeServices } from "../fakes";
import { anAccount } from "../server/accounts";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";

const server = memoryServerForEachTest();

const STALE = { accessToken: "stale", refreshToken: "first" };
const FRESH = { accessToken: "fresh", refreshToken: "second" };

const tokens = () => useSignInStore.getState().tokens;
const readAccount = (api) => api.call(accountEndpoints.get, {});
const retryKeys = () => server.callsTo(authEndpoints.refresh).map((call) => call.body.retryKey);

/** A client whose access token the server no longer takes. */
function aStaleClient(services = fakeServices()) {
  useSignInStore.getState().setTokens(STALE);
  server.on(authEndpoints.refresh, FRESH);
  server.on(accountEndpoints.get, ({ headers }) =>
    headers.authorization === "Bearer fresh" ? anAccount() : refuse("unauthenticated"),
  );
  return createApi({ ...services, apiUrl: server.apiUrl });
}

/** Has the server take this long on the phone's timers before it gives `answer`. */
function answerAfter(ms, answer) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  server.on(accountEndpoints.get, () => {
    jest.advanceTimersByTime(ms);
    return answer();
  });
}

test("a call waits for an answer that takes just under 15 seconds", async () => {
  const api = aStaleClient();
  answerAfter(14_999, anAccount);

  await expect(readAccount(api)).resolves.toEqual(anAccount());
});

test("a call times out at 15 seconds", async () => {
  const api = aStaleClient();
  answerAfter(15_000, never);

  await expect(readAccount(api)).rejects.toMatchObject({ code: "timeout" });
});

test("an unreachable server puts the app offline", async () => {
  const api = aStaleClient();
  server.on(accountEndpoints.get, () => {
    server.stop();
    return never();
  });

  await expect(readAccount(api)).rejects.toMatchObject({ code: "offline" });
  expect(onlineManager.isOnline()).toBe(false);
});

test("five calls that get 401 at once share one refresh", async () => {
  const api = aStaleClient();

  const accounts = await Promise.all(Array.from({ length: 5 }, () => readAccount(api)));

  expect(accounts).toEqual(Array(5).fill(anAccount()));
  expect(server.callsTo(authEndpoints.refresh)).toHaveLength(1);
  expect(tokens()).toEqual(FRESH);
});

test("a refused refresh signs out", async () => {
  const api = aStaleClient();
  server.on(authEndpoints.refresh, refuse("unauthenticated"));

  await expect(readAccount(api)).rejects.toMatchObject({ code: "unauthenticated" });
  expect(tokens()).toBeNull();
});

test("a call that is still refused after its one refresh signs out", async () => {
  const api = aStaleClient();
  server.on(accountEndpoints.get, refuse("unauthenticated"));

  await expect(readAccount(api)).rejects.toMatchObject({ code: "unauthenticated" });
  expect(server.callsTo(authEndpoints.refresh)).toHaveLength(1);
  expect(tokens()).toBeNull();
});

test("a refresh that fails on the server's side doesn't sign out", async () => {
  const api = aStaleClient();
  server.on(authEndpoints.refresh, refuse("unavailable"));

  await expect(readAccount(api)).rejects.toMatchObject({ code: "unavailable" });
  expect(tokens()).toEqual(STALE);
});

test("a refresh that got no tokens is repeated with its retry key, also after a restart", async () => {
  const services = fakeServices();
  const api = aStaleClient(services);
  server.on(authEndpoints.refresh, refuse("unavailable"));
  await expect(readAccount(api)).rejects.toThrow();

  await readAccount(aStaleClient(services));

  expect(retryKeys()).toEqual([expect.any(String), retryKeys()[0]]);
});

test("each new refresh has a retry key of its own", async () => {
  const services = fakeServices();

  await readAccount(aStaleClient(services));
  await readAccount(aStaleClient(services));

  expect(new Set(retryKeys()).size).toBe(2);
});

test("a refresh that is answered after signing out doesn't sign back in", async () => {
  const api = aStaleClient();
  server.on(authEndpoints.refresh, () => {
    useSignInStore.getState().setTokens(null);
    return FRESH;
  });

  await expect(readAccount(api)).rejects.toThrow();
  expect(tokens()).toBeNull();
});
