export const FONTS = {
  handwriting: "Caveat_600SemiBold",
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold"
};

// Caveat leans outside its advance width, and native text views clip it without the padding.
const createHandwritingStyle = (fontSize) => ({
  fontFamily: FONTS.handwriting,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
  paddingHorizontal: 3
});

export const TEXT_STYLES = {
  handwritingLarge: createHandwritingStyle(38),
  handwritingTitle: createHandwritingStyle(30),
  handwriting: createHandwritingStyle(25),
  handwritingSmall: createHandwritingStyle(20),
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

// Greek, Armenian to Southeast Asian scripts, Vietnamese, CJK, Hangul and presentation forms.
const SCRIPTS_MISSING_FROM_CAVEAT =
  /[\u0370-\u03FF\u0530-\u1CFF\u1EA0-\u1EF1\u2E80-\uD7FF\uF900-\uFDFF\uFE70-\uFEFC]/;

/**
 * Returns the style for the user's `text` in a handwriting `variant`. Caveat's glyphs are small for
 * their font size, so the system font that replaces it is set smaller on the same line height.
 */
export function getLineStyle(text, variant) {
  const style = TEXT_STYLES[variant];
  if (!SCRIPTS_MISSING_FROM_CAVEAT.test(text)) return style;
  return { ...style, fontFamily: undefined, fontSize: Math.round(style.fontSize * 0.72) };
}
