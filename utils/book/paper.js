// Every page is laid out once, in the points of A5, and scaled to the height of the paper.
export const PAGE_WIDTH = 420;
export const PAGE_HEIGHT = 595;
export const CONTENT = { x: 40, y: 38, width: 340, height: 516 };

export const PAPER_SIZES = {
  a5: { width: 420, height: 595 },
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 }
};

// The regions whose paperSize is US-Letter in Unicode CLDR.
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const getDefaultPaper = (region) => (LETTER_REGIONS.includes(region) ? "letter" : "a4");
