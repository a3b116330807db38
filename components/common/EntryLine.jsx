import AppText from "./AppText";

/** The user's own `text`, in handwriting where the font has its script. */
export default function EntryLine({ text, variant = "handwriting", children, ...props }) {
  return (
    <AppText variant={variant} plainText={text} {...props}>
      {children ?? text}
    </AppText>
  );
}
