import path from "node:path";
import { ALSO_DARK, NOT_RESIZED } from "./screens";

export const CAPTURES_FOLDER = path.join(__dirname, "../captures");

const PHONE = { width: 390, height: 844 };

const VIEWS = {
  phone: { viewport: PHONE, colorScheme: "light" },
  dark: { viewport: PHONE, colorScheme: "dark" },
  small: { viewport: { width: 320, height: 568 }, colorScheme: "light" },
  desktop: { viewport: { width: 1280, height: 800 }, colorScheme: "light" },
};

const MOST_LOOKS = 100;

/** Unlike a timer, an empty animation ends only once a busy browser has drawn its frames. */
const letDraw = (page) =>
  page.evaluate(async () => void (await document.body.animate(null, 200).finished));

/** The page's markup, or null while it is blank or something in it is loading. */
function markupOnceLoaded() {
  const loading =
    document.body.innerText.trim() === "" ||
    [...document.querySelectorAll('[aria-label="Loading"]')].some((skeleton) =>
      skeleton.checkVisibility({ visibilityProperty: true }),
    );
  return loading ? null : document.body.innerHTML;
}

/** Gives a function that waits until the page has no request open and has stopped changing. */
function watchForStillness(page) {
  const requests = new Set();
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));

  return async () => {
    let before = null;
    for (let look = 0; look < MOST_LOOKS; look++) {
      const markup = requests.size === 0 ? await page.evaluate(markupOnceLoaded) : null;
      if (markup !== null && markup === before) return;
      before = markup;
      await letDraw(page);
    }
    throw new Error("The screen never came to rest.");
  };
}

async function switchTo(page, view) {
  await page.emulateMedia({ colorScheme: VIEWS[view].colorScheme });
  // Chromium drops the change of scheme if a resize makes the app read it first.
  await letDraw(page);
  await page.setViewportSize(VIEWS[view].viewport);
}

function viewsOf(tour, name) {
  if (tour.desktop) return ["desktop"];
  if (NOT_RESIZED.includes(name)) return ["phone"];
  return ALSO_DARK.test(name) ? ["phone", "dark", "small"] : ["phone", "small"];
}

/** Walks a tour as far as its last wanted row, and saves each wanted row in each of its views. */
export async function captureTour(page, tour, isWanted) {
  const untilStill = watchForStillness(page);
  const rows = tour.rows.slice(0, tour.rows.findLastIndex(([name]) => isWanted(name)) + 1);

  async function captureRow(name, steps) {
    const views = viewsOf(tour, name);
    await switchTo(page, views[0]);
    for (const step of steps) {
      await step(page);
      await untilStill();
    }
    if (!isWanted(name)) return;
    for (const view of views) {
      await switchTo(page, view);
      await untilStill();
      await page.screenshot({ path: path.join(CAPTURES_FOLDER, view, `${name}.png`) });
    }
    console.log(name);
  }

  await tour.first?.(page);
  for (const [name, ...steps] of rows) {
    await captureRow(name, steps).catch(async (error) => {
      await page.screenshot({ path: path.join(CAPTURES_FOLDER, "failed", `${name}.png`) });
      throw new Error(`${name} failed, so the rest of its tour is missing. ${error.message}`);
    });
  }
}
