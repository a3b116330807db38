import { fireEvent, render, screen } from "@testing-library/react-native";
import ScrollArea from "../../components/common/ScrollArea";
import { LIGHT_COLORS } from "../../constants/colors";
import { ThemeContext } from "../../contexts/ThemeContext";

const VIEWPORT_HEIGHT = 300;
const TOP_DIVIDER = { borderTopColor: LIGHT_COLORS.divider };
const BOTTOM_DIVIDER = { borderBottomColor: LIGHT_COLORS.divider };

function renderArea({ contentHeight, offset = 0 }) {
  render(
    <ThemeContext value={LIGHT_COLORS}>
      <ScrollArea testID="area" />
    </ThemeContext>
  );
  const area = screen.getByTestId("area");
  fireEvent(area, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(area, "contentSizeChange", 320, contentHeight);
  fireEvent.scroll(area, { nativeEvent: { contentOffset: { y: offset } } });
  return area;
}

test("content that fits has no divider", () => {
  const area = renderArea({ contentHeight: VIEWPORT_HEIGHT });
  expect(area).not.toHaveStyle(TOP_DIVIDER);
  expect(area).not.toHaveStyle(BOTTOM_DIVIDER);
});

test("content that overflows has a divider below it", () => {
  expect(renderArea({ contentHeight: 500 })).toHaveStyle(BOTTOM_DIVIDER);
});

test("content scrolled to its end has a divider only above it", () => {
  const area = renderArea({ contentHeight: 500, offset: 199.7 });
  expect(area).toHaveStyle(TOP_DIVIDER);
  expect(area).not.toHaveStyle(BOTTOM_DIVIDER);
});
