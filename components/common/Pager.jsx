import { useDeferredValue, useEffect, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 14;
const PAGE_TURN_FRACTION = 0.3;
const VELOCITY_SECONDS = 0.15;
const EDGE_RESISTANCE = 0.25;

// Each page has its own transform: Android sends no native touch to a view outside its parent.
function Page({ isCurrent, position, offset, children }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position + offset.get() }]
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : styles.neighbourPage, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * Full-width pages that follow the finger, with both neighbours mounted. Pages are identified by
 * keys that sort in page order; `previous` and `next` are null at the ends.
 */
export default function Pager({ current, previous, next, onChange, renderPage, testID }) {
  const { width } = useWindowDimensions();
  // Pages keep their position in one long row, so no frame shows a page being recentered.
  const [pagePosition, setPagePosition] = useState({ key: current, index: 0 });
  if (pagePosition.key !== current) {
    setPagePosition({
      key: current,
      index: pagePosition.index + (current > pagePosition.key ? 1 : -1)
    });
  }

  // The neighbours mount after the first frame, so that they do not delay the current page.
  const areNeighboursMounted = useDeferredValue(true, false);
  const pageKeys = areNeighboursMounted ? [previous, current, next] : [null, current, null];

  const restingOffset = -pagePosition.index * width;
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withTiming(restingOffset, SLIDE));
  }, [offset, restingOffset]);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const target = translationX > 0 ? previous : next;
      offset.set(restingOffset + translationX * (target ? 1 : EDGE_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_SECONDS;
      const target = distance > 0 ? previous : next;
      const turnsPage = isCompleted && target && Math.abs(distance) > width * PAGE_TURN_FRACTION;
      offset.set(withTiming(restingOffset + (turnsPage ? Math.sign(distance) * width : 0), SLIDE));
      if (turnsPage) scheduleOnRN(onChange, target);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.viewport} collapsable={false}>
        {pageKeys.map(
          (key, slotIndex) =>
            key && (
              <Page
                key={key}
                isCurrent={key === current}
                position={(pagePosition.index + slotIndex - 1) * width}
                offset={offset}
              >
                {renderPage(key)}
              </Page>
            )
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  currentPage: { flex: 1 },
  neighbourPage: { position: "absolute", inset: 0 }
});
