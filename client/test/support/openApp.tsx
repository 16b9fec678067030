import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { TOKENS_KEY } from "@/hooks/auth/useStoredTokens";
import { ServicesContext } from "@/services/services";
import { fakeServices } from "../fakes";
import { everyStore } from "./endApp";
import { loadApp, ROUTES_FOLDER } from "./loadApp";
import { setNetwork } from "./network";
import { setPhoneClock } from "./setPhoneClock";

// On import, where no test's time limit is running.
loadApp();

/**
 * Starts the whole app at a link, against the server at `apiUrl`. Without `tokens` it starts signed
 * out. `now` sets the phone's clock, and `services` replace fakes by name.
 */
export async function openApp(link, { apiUrl, tokens, now, connected = true, services: own = {} }) {
  const services = { ...fakeServices(), apiUrl, ...own };
  if (tokens) await services.secureStorage.write(TOKENS_KEY, JSON.stringify(tokens));
  for (const store of everyStore()) await store.persist?.rehydrate();

  setNetwork(connected);
  let tellConnection;
  NetInfo.addEventListener.mockImplementation((listener) => {
    tellConnection = listener;
    listener({ isConnected: connected });
    return () => {};
  });

  const view = renderRouter(ROUTES_FOLDER, {
    initialUrl: link,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter switches to fake timers, which would stall real requests.
  jest.useRealTimers();
  if (now) setPhoneClock(now);
  await act(async () => {});

  return {
    services,
    pathname: () => view.getPathname(),
    params: () => view.getSearchParams(),
    link: () => view.getPathnameWithParams(),
    setConnected(isConnected) {
      setNetwork(isConnected);
      return act(async () => tellConnection({ isConnected }));
    },
  };
}
