import { useCallback, useState } from "react";
import { getLaterSide } from "../../utils/backup/planMerge";

function createSelection(differences, preset) {
  const getSide = preset === "later" ? getLaterSide : () => preset;
  return { preset, sides: new Map(differences.map((item) => [item.date, getSide(item)])) };
}

/**
 * The side to keep for each of `differences`. A preset ("local", "incoming" or "later") selects
 * for every date at once. `preset` is null after a date has been changed by hand.
 */
export default function useSideSelection(differences, initialPreset) {
  const [selection, setSelection] = useState(() => createSelection(differences, initialPreset));

  const selectSide = useCallback(
    (date, side) =>
      setSelection((current) =>
        current.sides.get(date) === side
          ? current
          : { preset: null, sides: new Map(current.sides).set(date, side) }
      ),
    []
  );
  const selectPreset = (preset) => setSelection(createSelection(differences, preset));
  return { ...selection, selectSide, selectPreset };
}
