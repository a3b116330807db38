import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import useDrawingProgress from "../../hooks/sketch/useDrawingProgress";
import usePalette from "../../hooks/sketch/usePalette";
import { ROOT_PROPS } from "../../utils/sketch/renderSketch";
import { renderTrace } from "../../utils/sketch/renderTrace";
import { truncateSvgPath } from "../../utils/sketch/svgPath";
import { VIEW_BOX } from "../../utils/sketch/viewBox";
import PencilSketch from "./PencilSketch";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the lines in order, then fades as the finished sketch covers them. */
function LineTrace({ sketch, size, date, lineProgress, shadingProgress }) {
  const palette = usePalette();
  const { d: pathData, ...pathProps } = useMemo(
    () => renderTrace(sketch, size, palette, date),
    [sketch, size, palette, date]
  );
  const animatedProps = useAnimatedProps(() => ({
    d: truncateSvgPath(pathData, lineProgress.get())
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - shadingProgress.get() ** 4 }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} testID="line-trace">
      <Svg {...ROOT_PROPS} width={size} height={size} viewBox={VIEW_BOX}>
        <AnimatedPath {...pathProps} animatedProps={animatedProps} />
      </Svg>
    </Animated.View>
  );
}

/** Reveals `children` from the left. Only view transforms change, so no Svg is redrawn. */
function WipeTransition({ size, progress, children }) {
  const clipStyle = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * progress.get(),
    transform: [{ translateX: (progress.get() - 1) * size }]
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * size }]
  }));

  return (
    <Animated.View style={[styles.clip, clipStyle]} testID="shading-clip">
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </Animated.View>
  );
}

/** A PencilSketch that draws its lines and then shades itself when it mounts. */
export default function AnimatedSketch(props) {
  const { sketch, size } = props;
  const { lineProgress, shadingProgress, isFinished } = useDrawingProgress();
  if (isFinished || !sketch) return <PencilSketch {...props} />;

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <LineTrace {...props} lineProgress={lineProgress} shadingProgress={shadingProgress} />
      <WipeTransition size={size} progress={shadingProgress}>
        <PencilSketch {...props} />
      </WipeTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  clip: { overflow: "hidden" }
});
