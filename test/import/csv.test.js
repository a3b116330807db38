import { importContent, importEntries, importEntry, joinLines } from "./support/importHarness";

const listLines = (entries) => entries.map(({ date, text, note }) => [date, text, note]);
const EXPECTED_LINES = [
  ["2025-02-03", "Soup, then bed", null],
  ["2025-02-24", "Snow", null]
];

test.each([
  [
    "a byte order mark and CRLF",
    '\ufeff"Date",Text\r\n2025-02-03,"Soup, then bed"\r\n2025-02-24,Snow\r\n'
  ],
  ["carriage returns alone", 'Date,Text\r2025-02-03,"Soup, then bed"\r2025-02-24,Snow'],
  ["semicolons and Excel's hint", "sep=;\nDate;Text\n2025-02-03;Soup, then bed\n2025-02-24;Snow"],
  ["tabs", "Date\tText\n2025-02-03\tSoup, then bed\n2025-02-24\tSnow"],
  [
    "a dated title and empty rows",
    "Diary;2025-03-01\n\n;\nDate;Text\n2025-02-03;Soup, then bed\n;\n2025-02-24;Snow"
  ],
  ["other letter case and spaces", " DATE ; text \n 2025-02-03 ; Soup, then bed \n2025-02-24;Snow"],
  ["an unquoted comma", "Date,Text\n2025-02-03,Soup, then bed\n2025-02-24,Snow"],
  ["reordered rows and columns", "Text;Date\nSnow;2025-02-24\nSoup, then bed;2025-02-03"],
  [
    "an index column and empty columns",
    ";Date;Text;;\n0;2025-02-03;Soup, then bed;;\n1;2025-02-24;Snow;;"
  ],
  ["unknown column names", "Päivä;Teksti\n2025-02-03;Soup, then bed\n2025-02-24;Snow"],
  ["a column of weekdays", "Date;Day;Text\n2025-02-03;Monday;Soup, then bed\n2025-02-24;Mon;Snow"],
  [
    "its text under an unknown name",
    "Date;What happened;Notes\n2025-02-03;Soup, then bed;\n2025-02-24;Snow;"
  ],
  ["no header", "2025-02-03,Soup, then bed\n2025-02-24,Snow"],
  ["a repeated header", "Date;Text\n2025-02-03;Soup, then bed\nDate;Text\n2025-02-24;Snow"],
  ["the date in three columns", "Day;Month;Year;Text\n3;2;2025;Soup, then bed\n24;Feb;2025;Snow"]
])("a table with %s gives the same days as a clean one", async (_, csv) => {
  const { contents, omissions } = await importContent(csv);
  expect(listLines(contents.entries)).toEqual(EXPECTED_LINES);
  expect(omissions.unreadable).toBe(0);
});

test.each([
  "2025-2-24",
  "2025/02/24",
  "20250224",
  "24.02.2025",
  "2/24/25",
  "24-Feb-25",
  "Monday, February 24th, 2025 at 9:30 PM",
  "mar, 24 de febrero de 2025",
  "24 févr. 2025",
  "24. Februar 2025",
  "24 lutego 2025",
  "2025年2月24日(月)",
  "2025. 2. 24. 오후 9:30",
  "２０２５／２／２４",
  "2025-02-24T23:30:00-08:00",
  "2025-02-24 00:00:00",
  "Mon Feb 24 2025 21:30:00 GMT+0100 (Central European Time)",
  "45712",
  "1740400000"
])("%s is 24 February 2025", async (dateText) => {
  expect((await importEntry(`Date;Text\n${dateText};Snow`)).date).toBe("2025-02-24");
});

test("a UTC time gets its date in the phone's time zone", async () => {
  const entry = await importEntry("Date,Text\n2025-02-25T03:30:00Z,Snow", {
    timeZone: "America/Chicago"
  });
  expect(entry.date).toBe("2025-02-24");
});

describe("the order of day and month", () => {
  const AMBIGUOUS_CSV = "Date,Text\n05/05/2025,Soup\n03/02/2025,Snow";

  test("is asked for with a date that shows the difference", async () => {
    const askDateOrder = jest.fn(async () => null);
    await importContent(AMBIGUOUS_CSV, { askDateOrder });
    expect(askDateOrder).toHaveBeenCalledWith({
      dateText: "03/02/2025",
      text: "Snow",
      choices: [
        { dateOrder: "dayFirst", date: "2025-02-03" },
        { dateOrder: "monthFirst", date: "2025-03-02" }
      ]
    });
  });

  test("follows the answer", async () => {
    const entry = await importEntry(AMBIGUOUS_CSV, { askDateOrder: async () => "monthFirst" });
    expect(entry.date).toBe("2025-03-02");
  });

  test.each([
    ["another row settles it", `${AMBIGUOUS_CSV}\n06/30/2025,Sun`],
    ["Daylio names the month", "full_date,date,mood\n3/2/2025,March 2,good"]
  ])("is not asked for when %s", async (_, csv) => {
    const askDateOrder = jest.fn();
    expect((await importEntry(csv, { askDateOrder })).date).toBe("2025-03-02");
    expect(askDateOrder).not.toHaveBeenCalled();
  });

  test("can be the year first", async () => {
    const entries = await importEntries("Date,Text\n24/03/15,Soup\n24/03/16,Snow", {
      askDateOrder: async () => "yearFirst"
    });
    expect(entries.map(({ date }) => date)).toEqual(["2024-03-15", "2024-03-16"]);
  });
});

describe("a bad row", () => {
  const createCsv = (row) =>
    joinLines("Date,Text", row, '2025-02-03,"Soup, then bed"', "2025-02-24,Snow");

  test.each([
    ["2025-02-30,No such day", "unreadable"],
    ["soon,No date", "unreadable"],
    ["2026-10-23,Tomorrow", "future"]
  ])("such as %s is counted as %s and blocks nothing", async (row, omission) => {
    const { contents, omissions } = await importContent(createCsv(row));
    expect(listLines(contents.entries)).toEqual(EXPECTED_LINES);
    expect(omissions[omission]).toBe(1);
  });

  test.each(['"Never closed', '"Hello" she said'])(
    "with the text %s keeps it, and the rows after it",
    async (text) => {
      const entries = await importEntries(createCsv(`2025-01-01,${text}`));
      expect(listLines(entries)).toEqual([["2025-01-01", text, null], ...EXPECTED_LINES]);
    }
  );
});

test("a quoted cell of many pages stays one cell", async () => {
  const note = Array.from({ length: 4000 }, (_, index) => `Line ${index}, of many`).join("\n");
  const entries = await importEntries(
    `Date,Text\n2025-01-01,Soup\n2025-01-02,"${note}"\n2025-01-03,Snow`
  );
  expect(entries.map((entry) => entry.note)).toEqual([null, note, null]);
});
