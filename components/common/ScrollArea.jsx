import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { createThemedStyles } from "../../contexts/ThemeContext";

/** A ScrollView between fixed bars or buttons. A hairline marks each edge that clips content. */
export default function ScrollArea({ style, ...props }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [isTopClipped, setIsTopClipped] = useState(false);
  const [isBottomClipped, setIsBottomClipped] = useState(false);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setIsTopClipped(offset > 0);
    setIsBottomClipped(Math.ceil(offset + viewportHeight) < Math.floor(contentHeight));
  }

  // iOS has no persistentScrollbar.
  useEffect(() => {
    if (isBottomClipped) scrollViewRef.current.flashScrollIndicators();
  }, [isBottomClipped]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      style={[
        styles.area,
        isTopClipped && styles.clippedTop,
        isBottomClipped && styles.clippedBottom,
        style
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: "transparent" },
  clippedTop: { borderTopColor: colors.divider },
  clippedBottom: { borderBottomColor: colors.divider }
}));
