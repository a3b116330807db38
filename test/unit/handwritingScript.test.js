import { getHandwritingScript } from "../../utils/language/handwritingScript";

test.each([
  ["Crêpes in the rain 🌧️", "ja", "latin"],
  ["Прогулка", "en", "latin"],
  ["비 오는 날 café", "en", "korean"],
  ["雨の散歩", "zh", "japanese"],
  ["東京", "ja", "japanese"],
  ["雨中散步", "en", "chinese"],
  ["مشيت تحت المطر", "en", "system"],
  ["Đi dạo dưới mưa", "en", "system"]
])("%s in the %s interface is written in the %s font", (text, language, expected) => {
  expect(getHandwritingScript(text, language)).toBe(expected);
});
