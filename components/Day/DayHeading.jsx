import { View } from "react-native";
import { useDateFormat } from "../../contexts/CalendarContext";
import { getYear } from "../../utils/dates/dates";
import AppText from "../common/AppText";

export default function DayHeading({ date }) {
  const { formatDay, formatWeekday } = useDateFormat();
  return (
    <View accessible role="heading">
      <AppText variant="handwritingLarge" color="textSecondary" isCentered isCompact>
        {formatDay(date)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatWeekday(date)}, {getYear(date)}
      </AppText>
    </View>
  );
}
