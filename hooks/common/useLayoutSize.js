import { useCallback, useState } from "react";

/** Returns `[size, onLayout]` for a view. `estimatedSize` applies until its first layout. */
export default function useLayoutSize(estimatedSize) {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size ?? estimatedSize, handleLayout];
}
