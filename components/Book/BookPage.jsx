import { memo, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { LIGHT_COLORS } from "../../constants/colors";
import useHandwritingStyle from "../../hooks/language/useHandwritingStyle";
import { PAGE_HEIGHT, PAGE_WIDTH } from "../../utils/book/paper";
import {
  PAGE_VIEW_BOX,
  getFontFamily,
  listTextElements,
  renderPagePaths
} from "../../utils/book/renderPage";
import SketchSvg from "../Sketch/SketchSvg";

// Phones clip a glyph that leans out of its box, so the box is wider than the element.
const OVERHANG_WIDTH = 24;
const LEFT_OVERHANG_BY_ALIGN = { left: 0, center: OVERHANG_WIDTH / 2, right: OVERHANG_WIDTH };

function PageText({ element, scale }) {
  const { text, font, align } = element;
  const handwritingStyle = useHandwritingStyle(text, "handwriting");
  const style = {
    left: (element.x - LEFT_OVERHANG_BY_ALIGN[align]) * scale,
    top: element.y * scale,
    width: (element.width + OVERHANG_WIDTH) * scale,
    lineHeight: element.height * scale,
    fontSize: element.fontSize * scale,
    fontFamily: font === "caption" ? getFontFamily(font) : handwritingStyle.fontFamily,
    color: LIGHT_COLORS[element.color],
    textAlign: align,
    writingDirection: element.direction
  };
  return (
    <Text allowFontScaling={false} style={[styles.text, style]}>
      {text}
    </Text>
  );
}

/** One page of the book as it prints, on paper of `width` by `height`. */
function BookPage({ elements, palette, width, height }) {
  const scale = height / PAGE_HEIGHT;
  const paths = useMemo(() => renderPagePaths(elements, palette), [elements, palette]);
  return (
    <View style={[styles.paper, { width, height }]}>
      <View>
        <SketchSvg
          linePaths={paths}
          width={PAGE_WIDTH * scale}
          height={height}
          viewBox={PAGE_VIEW_BOX}
        />
        {listTextElements(elements).map((element, index) => (
          <PageText key={index} element={element} scale={scale} />
        ))}
      </View>
    </View>
  );
}

export default memo(BookPage);

const styles = StyleSheet.create({
  paper: {
    alignItems: "center",
    borderRadius: 3,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: `0 0 1px ${LIGHT_COLORS.decoration}, 0 3px 8px ${LIGHT_COLORS.shadow}`
  },
  text: { position: "absolute" }
});
