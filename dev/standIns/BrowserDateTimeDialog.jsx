import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import ChoiceDialog from "../../components/common/ChoiceDialog";
import { FONTS } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";
import { toDateString, toInstant } from "../../utils/dates/dates";

/** datetimepicker renders nothing in a browser, so this uses the browser's own input. */
export default function BrowserDateTimeDialog({ title, mode, value, maximumDate, onClose }) {
  const colors = useColors();
  const isDate = mode === "date";
  const [input, setInput] = useState(isDate ? toDateString(value) : lightFormat(value, "HH:mm"));
  const instant = isDate ? toInstant(input) : toInstant(toDateString(value), input);
  const actions = [{ label: "Done", value: Number.isNaN(instant.getTime()) ? null : instant }];

  return (
    <ChoiceDialog title={title} actions={actions} onClose={onClose}>
      <input
        type={mode}
        aria-label={title}
        value={input}
        max={maximumDate && toDateString(maximumDate)}
        onChange={(event) => setInput(event.target.value)}
        style={{
          padding: 14,
          borderRadius: 18,
          border: `1px solid ${colors.border}`,
          background: colors.background,
          color: colors.text,
          font: `17px ${FONTS.regular}`
        }}
      />
    </ChoiceDialog>
  );
}
