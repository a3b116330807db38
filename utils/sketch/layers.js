/**
 * Appends each of `parts` to a `{ color, pathData }` of `layers` that has its colour and lies above
 * the layer of the part before. Each Path is a native view, so sketches in one Svg root share layers.
 */
export function addToLayers(layers, parts, getPathData) {
  let layerIndex = 0;
  for (const part of parts) {
    while (layerIndex < layers.length && layers[layerIndex].color !== part.color) layerIndex += 1;
    layers[layerIndex] ??= { color: part.color, pathData: "" };
    layers[layerIndex].pathData += getPathData(part);
    layerIndex += 1;
  }
}
