import { darkColours, lightColours } from "@outlend/shared/theme";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { ScrollView, useColorScheme } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { InputBox } from "@/components/bases/InputBox";
import { Text } from "@/components/bases/Text";
import { Themed } from "@/components/bases/Themed";
import { nativeStylesForEachTest } from "./nativeStyles";

jest.mock("@/components/bases/Icon");

nativeStylesForEachTest();
beforeEach(() => useColorScheme.mockReturnValue("light"));

const draw = (part) => render(part, { wrapper: Themed });

test("text gets its font, size and colour", () => {
  draw(<Text variant="title">Browse</Text>);

  expect(screen.getByText("Browse")).toHaveStyle({
    fontFamily: "Figtree_600SemiBold",
    fontSize: 24,
    color: lightColours.ink,
  });
});

test("a colour follows the phone into dark mode", () => {
  const card = <Card testID="card" />;
  draw(card);

  useColorScheme.mockReturnValue("dark");
  screen.rerender(card);

  expect(screen.getByTestId("card")).toHaveStyle({
    backgroundColor: darkColours.surface,
    borderColor: darkColours.line,
  });
});

test("a caller's classes win over the kit's", () => {
  draw(<Text className="font-bold text-lg text-brand">$12</Text>);

  expect(screen.getByText("$12")).toHaveStyle({
    fontFamily: "Figtree_700Bold",
    fontSize: 18,
    lineHeight: 28,
    color: lightColours.brand,
  });
});

test("a button dims while it is pressed", () => {
  draw(<Button label="Request" onPress={() => {}} />);

  fireEvent(screen.getByRole("button"), "pressIn");

  expect(screen.getByRole("button").props.style.opacity).toBeCloseTo(0.7);
});

test("a form can reach a field to focus it", () => {
  const field = createRef();

  draw(<InputBox ref={field} />);

  expect(field.current.focus).toEqual(expect.any(Function));
});

test("a scroll view's content takes classes", () => {
  draw(<ScrollView testID="chips" contentContainerClassName="gap-2" />);

  expect(screen.getByTestId("chips").props.contentContainerStyle).toMatchObject({ columnGap: 8 });
});
