import axios from "axios";
import { setMaxListeners } from "node:events";

function watchNewClients() {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  axios.defaults.signal = controller.signal;
  return controller;
}

let calls = watchNewClients();

/** Left alone, an ended app's calls would go on to set the next app online or offline. */
export function cancelCallsInFlight() {
  calls.abort();
  calls = watchNewClients();
}
