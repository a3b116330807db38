import { getLineStyle } from "../../constants/typography";
import AppText from "./AppText";

/** The user's own `text`, in handwriting where the font has its script. */
export default function EntryLine({ text, variant = "handwriting", children, ...props }) {
  return (
    <AppText variant={variant} textStyle={getLineStyle(text, variant)} {...props}>
      {children ?? text}
    </AppText>
  );
}
