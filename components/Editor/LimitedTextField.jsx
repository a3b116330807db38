import { memo } from "react";
import useLimitedInput from "../../hooks/editor/useLimitedInput";
import TextField from "../common/TextField";

/** A TextField whose `maxLength` counts user-perceived characters. */
function LimitedTextField({ value, maxLength, onChangeText, ...props }) {
  return <TextField {...props} {...useLimitedInput({ value, maxLength, onChangeText })} />;
}

export default memo(LimitedTextField);
