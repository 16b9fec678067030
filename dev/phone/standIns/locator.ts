import type { Locator } from "@/services/locator";

const PERMISSIONS = { prompt: "unasked", granted: "granted", denied: "denied" } as const;

export const browserLocator: Locator = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return PERMISSIONS[state];
  },
  // A browser asks when the position is first wanted.
  askPermission: async () => ((await browserLocator.position()) ? "granted" : "denied"),
  position: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { timeout: 8000 },
      );
    }),
};
