// Jest has no layout engine, so a FlatList stays at its initial rows until it is given sizes.
import { FlatList } from "react-native";

// What an 844 pt screen leaves between the search field and the open keyboard.
export const VIEWPORT_HEIGHT = 410;
export const ROW_HEIGHT = 96;
const WIDTH = 390;

const createLayoutEvent = (y, height) => ({
  nativeEvent: { layout: { x: 0, y, width: WIDTH, height } }
});

/** Sends the layout events of a phone to the FlatList in `root`, if there is one. */
export function reportListLayout(root) {
  for (const list of root.findAllByType(FlatList)) {
    const scrollView = list.findByType("RCTScrollView");
    scrollView.props.onLayout(createLayoutEvent(0, VIEWPORT_HEIGHT));
    for (const cell of list.findAll((node) => node.type.name === "CellRenderer")) {
      const [view] = cell.findAll((node) => node.props.onLayout, { deep: false });
      view.props.onLayout(createLayoutEvent(cell.props.index * ROW_HEIGHT, ROW_HEIGHT));
    }
    scrollView.props.onContentSizeChange(WIDTH, list.props.data.length * ROW_HEIGHT);
  }
}
