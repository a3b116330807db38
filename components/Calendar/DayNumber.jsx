import { View } from "react-native";
import { getDayNumber } from "../../utils/dates/dates";
import AppText from "../common/AppText";
import MoodDab from "../Sketch/MoodDab";

const DAB_WIDTH = 30;
export const DAY_NUMBER_HEIGHT = 16;

/** The day of the month, on a dab of colour if the day has a `mood`. */
export default function DayNumber({ date, mood, color }) {
  const number = (
    <AppText variant="handwritingNumber" color={mood ? "text" : color} isCompact>
      {getDayNumber(date)}
    </AppText>
  );
  if (!mood) return number;
  return (
    <View>
      <MoodDab mood={mood} width={DAB_WIDTH} height={DAY_NUMBER_HEIGHT} />
      {number}
    </View>
  );
}
