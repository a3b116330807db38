import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold";
import { KleeOne_600SemiBold } from "@expo-google-fonts/klee-one/600SemiBold";
import { MaShanZheng_400Regular } from "@expo-google-fonts/ma-shan-zheng/400Regular";
import { NanumPenScript_400Regular } from "@expo-google-fonts/nanum-pen-script/400Regular";

/** The asset of each font in HANDWRITING_FONTS. Importing an asset does not read its file. */
export const HANDWRITING_FONT_SOURCES = {
  latin: Caveat_600SemiBold,
  korean: NanumPenScript_400Regular,
  japanese: KleeOne_600SemiBold,
  chinese: MaShanZheng_400Regular
};
