import { useLingui } from "@lingui/react/macro";
import Dialog from "./Dialog";

/**
 * Calls `onClose` with the `value` of the chosen action, or with null. An action with `isRisky` is
 * never the prominent button.
 */
export default function ChoiceDialog({ actions = [], cancelLabel, onClose, ...props }) {
  const { t } = useLingui();
  const hasChoices = actions.length > 0;
  const dismiss = () => onClose(null);
  const buttons = [
    ...actions.map(({ label, value, isRisky }, index) => ({
      label,
      variant: index === 0 && !isRisky ? "primary" : "secondary",
      onPress: () => onClose(value)
    })),
    {
      label: cancelLabel ?? (hasChoices ? t`Cancel` : t`OK`),
      variant: actions.some((action) => !action.isRisky) ? "plain" : "primary",
      onPress: dismiss
    }
  ];
  return <Dialog {...props} actions={buttons} onDismiss={dismiss} />;
}
