import { flattenPath } from "../pencil/flatten-path.js";

// Each letter is drawn in a square of 100 units, and stretched to its box in the syllable.
const LETTER_SIZE = 100;
const LETTER_PATHS = {
  ㄱ: "M4 4H88Q88 60 72 100",
  ㄴ: "M10 0V96H100",
  ㄷ: "M90 4H8V96H98",
  ㄹ: "M6 0H90V48H8V100H98",
  ㅁ: "M8 2V100M8 4H92V100M8 96H92",
  ㅂ: "M10 0V98H90V0M10 46H90",
  ㅅ: "M54 0Q46 62 0 100M45 44Q66 82 100 98",
  ㅇ: "M50 0A46 50 0 0 0 50 100A46 50 0 0 0 50 0",
  ㅈ: "M8 4H84Q56 64 0 100M52 54L100 100",
  ㅊ: "M48 -10V20M8 22H84Q56 72 0 100M52 64L100 100",
  ㅋ: "M4 4H88Q88 60 74 100M2 50H84",
  ㅌ: "M92 0H8V100H98M8 49H88",
  ㅍ: "M4 4H96M29 4L33 96M71 4L67 96M0 96H100",
  ㅎ: "M50 -14V12M0 14H100M50 36A36 33 0 0 0 50 102A36 33 0 0 0 50 36",
  ㅏ: "M40 0V100M40 46H100",
  ㅐ: "M20 4V96M20 48H82M82 0V100",
  ㅑ: "M40 0V100M40 33H100M40 63H100",
  ㅒ: "M20 4V96M20 34H82M20 64H82M82 0V100",
  ㅓ: "M2 46H66M66 0V100",
  ㅔ: "M-8 48H38M38 4V96M90 0V100",
  ㅕ: "M2 32H66M2 62H66M66 0V100",
  ㅖ: "M-8 34H38M-8 62H38M38 4V96M90 0V100",
  ㅣ: "M56 0V100",
  ㅗ: "M50 6V84M0 84H100",
  ㅛ: "M34 10V84M66 10V84M0 84H100",
  ㅜ: "M0 24H100M50 24V104",
  ㅠ: "M0 24H100M33 24V104M67 24V104",
  ㅡ: "M0 56H100"
};
// Before a vertical vowel, these sweep to the left.
const SWEEPING_PATHS = { ㄱ: "M6 4H90Q80 70 0 100", ㅋ: "M6 4H90Q80 70 0 100M2 44H74" };
const HORIZONTAL_VOWELS = "ㅗㅛㅜㅠㅡ";

/** Maps the conjoining jamo from `firstCodePoint` onwards to their letters. */
function indexJamo(firstCodePoint, spellings) {
  const toPair = (letters, index) => [String.fromCodePoint(firstCodePoint + index), [...letters]];
  return spellings.split(" ").map(toPair);
}

const LETTERS_BY_JAMO = new Map([
  ...indexJamo(0x1100, "ㄱ ㄱㄱ ㄴ ㄷ ㄷㄷ ㄹ ㅁ ㅂ ㅂㅂ ㅅ ㅅㅅ ㅇ ㅈ ㅈㅈ ㅊ ㅋ ㅌ ㅍ ㅎ"),
  ...indexJamo(
    0x1161,
    "ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ"
  ),
  ...indexJamo(0x11a8, "ㄱ ㄱㄱ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ"),
  ...indexJamo(0x11b7, "ㅁ ㅂ ㅂㅅ ㅅ ㅅㅅ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ")
]);

// The [left, top, width, height] of the initial consonant and of each vowel, in a square of 1,000.
const OPEN_SYLLABLE_BOXES = {
  vertical: [
    [90, 230, 450, 510],
    [620, 70, 300, 870]
  ],
  horizontal: [
    [250, 130, 500, 380],
    [90, 550, 820, 340]
  ],
  mixed: [
    [150, 140, 380, 340],
    [70, 530, 560, 320],
    [660, 70, 280, 870]
  ]
};
const CLOSED_SYLLABLE_BOXES = {
  vertical: [
    [110, 120, 420, 370],
    [620, 50, 300, 520]
  ],
  horizontal: [
    [280, 60, 440, 280],
    [90, 370, 820, 220]
  ],
  mixed: [
    [170, 70, 350, 260],
    [70, 360, 560, 220],
    [660, 50, 280, 550]
  ]
};
const FINAL_BOX = [270, 660, 500, 300];
const DOUBLE_FINAL_BOX = [170, 660, 680, 300];
const LONE_LETTER_BOX = [220, 240, 560, 560];
const PAIR_GAP = 60;

/** Draws one letter, or two side by side, in a box. */
function drawLetters(letters, [left, top, width, height], paths = LETTER_PATHS) {
  const letterWidth = (width - PAIR_GAP * (letters.length - 1)) / letters.length;
  const scale = `scale(${letterWidth / LETTER_SIZE} ${height / LETTER_SIZE})`;
  return letters.flatMap((letter, index) =>
    flattenPath(
      paths[letter],
      `translate(${left + index * (letterWidth + PAIR_GAP)} ${top}) ${scale}`
    )
  );
}

function getVowelShape(vowels) {
  if (vowels.length > 1) return "mixed";
  return HORIZONTAL_VOWELS.includes(vowels[0]) ? "horizontal" : "vertical";
}

/** Returns the center lines of a Hangul syllable or letter in a square of 1,000, or undefined. */
export function drawHangul(character) {
  const [initials, vowels, finals] = [...character.normalize("NFD")].map((jamo) =>
    LETTERS_BY_JAMO.get(jamo)
  );
  if (!initials) return undefined;
  if (!vowels) return drawLetters(initials, LONE_LETTER_BOX);

  const shape = getVowelShape(vowels);
  const [initialBox, ...vowelBoxes] = (finals ? CLOSED_SYLLABLE_BOXES : OPEN_SYLLABLE_BOXES)[shape];
  const initialPaths = shape === "vertical" ? { ...LETTER_PATHS, ...SWEEPING_PATHS } : LETTER_PATHS;
  return [
    ...drawLetters(initials, initialBox, initialPaths),
    ...vowels.flatMap((vowel, index) => drawLetters([vowel], vowelBoxes[index])),
    ...(finals ? drawLetters(finals, finals.length > 1 ? DOUBLE_FINAL_BOX : FINAL_BOX) : [])
  ];
}
