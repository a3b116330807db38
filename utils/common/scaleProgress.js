/** Returns an `onProgress` for a step that takes the part from `start` to `end` of a whole task. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
