import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { SheetContent } from "@/components/bases/SheetContent";

test("a sheet that the keyboard shortens scrolls down to the field being typed in", () => {
  const [top, height] = [400, 100];
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_content, onMeasured) => onMeasured(0, top, 300, height),
  });
  render(
    <SheetContent keyboardUp>
      <TextInput aria-label="Details" />
    </SheetContent>,
  );

  fireEvent(screen.getByLabelText("Details"), "layout", {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 232 });
});
