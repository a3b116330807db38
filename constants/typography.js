export const FONTS = {
  handwriting: "Caveat_600SemiBold",
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold"
};

// Caveat leans outside its advance width, and iOS clips it without the padding.
const createHandwritingStyle = (fontSize) => ({
  fontFamily: FONTS.handwriting,
  fontSize,
  lineHeight: Math.round(fontSize * 1.26),
  paddingHorizontal: 3
});

export const TEXT_STYLES = {
  handwritingLarge: createHandwritingStyle(38),
  handwritingTitle: createHandwritingStyle(30),
  handwriting: createHandwritingStyle(25),
  handwritingSmall: createHandwritingStyle(20),
  handwritingNumber: { ...createHandwritingStyle(16), lineHeight: 18 },
  title: { fontFamily: FONTS.semiBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  // Without lineHeight, which misaligns the text of a single-line field on iOS.
  field: { fontFamily: FONTS.regular, fontSize: 16 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  dayNumber: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 }
};

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 46;

/** Text that is already large grows less, as in the system's own text styles. */
export function getMaxFontScale(variant) {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}

// For text in a grid or a toolbar, which cannot wrap or scroll.
export const MAX_COMPACT_FONT_SCALE = 1.25;
// Layouts drop decoration from this scale on, and secondary text stops growing at it.
export const LARGE_FONT_SCALE = 1.5;

// Caveat's glyphs are small for their font size. `sizeScale` gives each script the same visual size.
export const HANDWRITING_FONTS = {
  latin: { fontFamily: FONTS.handwriting, sizeScale: 1 },
  korean: { fontFamily: "NanumPenScript_400Regular", sizeScale: 1.12 },
  japanese: { fontFamily: "KleeOne_600SemiBold", sizeScale: 0.76 },
  chinese: { fontFamily: "MaShanZheng_400Regular", sizeScale: 0.82 },
  system: { fontFamily: undefined, sizeScale: 0.72 }
};

export const NO_BREAK_SPACE = "\u00A0";

// The fonts of these scripts are large, and load only when they are needed.
export const SCRIPTS_BY_LANGUAGE = { ko: "korean", ja: "japanese", zh: "chinese" };
