import Dialog from "./Dialog";

/** Calls `onClose` with the `value` of the chosen action, or with null. */
export default function ChoiceDialog({ actions = [], cancelLabel, onClose, ...props }) {
  const hasChoices = actions.length > 0;
  const dismiss = () => onClose(null);
  const buttons = [
    ...actions.map(({ label, value }, index) => ({
      label,
      variant: index === 0 ? "primary" : "secondary",
      onPress: () => onClose(value)
    })),
    {
      label: cancelLabel ?? (hasChoices ? "Cancel" : "OK"),
      variant: hasChoices ? "plain" : "primary",
      onPress: dismiss
    }
  ];
  return <Dialog {...props} actions={buttons} onDismiss={dismiss} />;
}
