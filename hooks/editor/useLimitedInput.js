import { useState } from "react";
import { isOverlongComposition, limitInput } from "../../utils/text/entryText";

/**
 * Returns TextInput props that keep `value` within `maxLength`. The field can show more while an
 * input method is composing, because rewriting its text would end the composition.
 */
export default function useLimitedInput({ value, maxLength, onChangeText }) {
  const [composition, setComposition] = useState(null);

  function handleChange(input) {
    setComposition(isOverlongComposition(input, value, maxLength) ? input : null);
    onChangeText(limitInput(input, value, maxLength));
  }

  return {
    value: composition ?? value,
    onChangeText: handleChange,
    onBlur: () => setComposition(null)
  };
}
