import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/** The time, read again each minute and whenever the app comes forward. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, MINUTE_MS);
    const stopWatchingFocus = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, []);
  return now;
}
