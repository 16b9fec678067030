import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's test library swaps in this mock, which lacks parts of the real module.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-AU" }] }));

// Jest lays nothing out, so lists are told that they have room.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// A list says that it has loaded a frame later, which may be between a test's steps.
jest.mock("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad"),
  useOnListLoad: () => ({ isLoaded: true }),
}));

// A real FlatList draws rows on a timer, outside of any step of a test.
jest.mock("react-native/Libraries/Lists/FlatList", () => require("./WholeList"));

// A real sheet never finishes closing without a layout.
jest.mock("@gorhom/bottom-sheet", () => require("./instantSheet"));
