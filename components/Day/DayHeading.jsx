import { View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import AppText from "../common/AppText";

export default function DayHeading({ date }) {
  const { formatLongDate, formatWeekday } = useDateFormat();
  return (
    <View accessible role="heading">
      <AppText variant="handwritingLarge" color="textSecondary" isCentered isCompact>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatLongDate(date)}
      </AppText>
    </View>
  );
}
