import useLimitedInput from "../../hooks/editor/useLimitedInput";
import TextField from "../common/TextField";

/** A TextField whose `maxLength` counts user-perceived characters. */
export default function LimitedTextField({ value, maxLength, onChangeText, ...props }) {
  return <TextField {...props} {...useLimitedInput({ value, maxLength, onChangeText })} />;
}
