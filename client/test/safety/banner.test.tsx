import { accountEndpoints } from "@outlend/shared/contracts/users";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { GUIDE } from "@/content/guide";
import { browseTips } from "@/content/tips";
import { fakeScreenReader } from "../fakes/screenReader";
import { anAccount } from "../server/accounts";
import { memoryServerForEachTest } from "../server/memoryServer";
import { pressButton } from "../support/forms";

// Nothing slides in Jest, so these tests look at what the carousel is told to do.
jest.mock("react-native-reanimated-carousel", () => ({ Carousel: () => null }));

const server = memoryServerForEachTest();

const carousel = () => screen.UNSAFE_queryByType(Carousel);

function openBrowse({ reduceMotion = false, screenReader = false } = {}) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduceMotion);
  return server.open("/", { services: { screenReader: fakeScreenReader({ on: screenReader }) } });
}

async function openRotatingBanner() {
  await openBrowse();
  const layout = { width: 300, height: 60 };
  fireEvent(await screen.findByTestId("rotating-tips"), "layout", { nativeEvent: { layout } });
}

test("the banner rotates through the tips by itself", async () => {
  await openRotatingBanner();
  expect(carousel().props).toMatchObject({ autoplay: true, loop: true, data: browseTips({}) });
});

test("Pause stops the rotation", async () => {
  await openRotatingBanner();
  await pressButton("Pause safety tips");
  expect(carousel().props.autoplay).toBe(false);
});

test("Play starts it again", async () => {
  await openRotatingBanner();
  await pressButton("Pause safety tips");
  await pressButton("Play safety tips");
  expect(carousel().props.autoplay).toBe(true);
});

test.each([
  ["Reduce Motion", { reduceMotion: true }],
  ["a screen reader", { screenReader: true }],
])("the banner holds still under %s", async (_, settings) => {
  await openBrowse(settings);
  await pressButton("Next safety tip");
  expect(screen.queryByTestId("rotating-tips")).not.toBeOnTheScreen();
});

test("every tip can be reached under Reduce Motion", async () => {
  await openBrowse({ reduceMotion: true });
  for (const { title } of browseTips({})) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressButton("Next safety tip");
  }
});

test("switching Reduce Motion on stops a banner that is already rotating", async () => {
  await openRotatingBanner();
  const listeners = AccessibilityInfo.addEventListener.mock.calls.filter(
    ([event]) => event === "reduceMotionChanged",
  );
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await act(async () => listeners.forEach(([, listener]) => listener(true)));
  expect(await screen.findByRole("button", { name: "Next safety tip" })).toBeOnTheScreen();
});

test("a tip opens its part of the guide", async () => {
  await openBrowse({ reduceMotion: true });
  await pressButton("Next safety tip");
  await userEvent.press(screen.getByRole("link", { name: /Pay only at checkout/ }));
  expect(await screen.findByText(GUIDE.paying.points[0].text)).toBeOnTheScreen();
});

test("an under-18's banner starts with telling a parent", async () => {
  server.on(accountEndpoints.get, anAccount({ under18: true }));
  await openBrowse({ reduceMotion: true });
  expect(await screen.findByText("Bring a parent in")).toBeOnTheScreen();
});
