import { View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import AppText from "../common/AppText";

// A larger date would outweigh the weekday, which is compact.
const MAX_DATE_SCALE = 1.5;

export default function DayHeading({ date }) {
  const { formatLongDate, formatWeekday } = useDateFormat();
  return (
    <View accessible role="heading">
      <AppText variant="handwritingLarge" color="textSecondary" isCentered isCompact>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered maxScale={MAX_DATE_SCALE}>
        {formatLongDate(date)}
      </AppText>
    </View>
  );
}
