import { DAYS_PER_WEEK } from "./dates";

const A_SUNDAY = Date.UTC(2023, 0, 1);
const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates the formatters for a region. Date and month strings are formatted in UTC. */
export function createDateFormat({ languageTag, firstWeekday, uses24HourClock }) {
  // Not the `calendar` option, which Hermes on iOS passes on under a name that iOS does not know.
  const gregorianTag = `${languageTag}-u-ca-gregory`;

  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is constructed on first use.
  function createFormatter(options, toTimestamp = Date.parse) {
    let formatter;
    return (value) => {
      formatter ??= new Intl.DateTimeFormat(gregorianTag, {
        ...options,
        timeZone: "UTC"
      });
      return formatter.format(toTimestamp(value));
    };
  }

  // Spanish, Portuguese and French capitalize a month or a weekday only where it starts a title.
  function createTitleFormatter(options, toTimestamp) {
    const format = createFormatter(options, toTimestamp);
    return (value) => format(value).replace(/^./, (letter) => letter.toUpperCase());
  }

  const formatWeekdayIndex = createTitleFormatter(
    { weekday: "short" },
    (index) => A_SUNDAY + (firstWeekday + index) * DAY_MS
  );

  return {
    languageTag,
    firstWeekday,
    uses24HourClock,
    formatMonthName: createTitleFormatter({ month: "long" }),
    formatShortMonthName: createTitleFormatter({ month: "short" }),
    formatMonthAndYear: createTitleFormatter({ month: "long", year: "numeric" }),
    formatDay: createFormatter({ month: "long", day: "numeric" }),
    formatLongDate: createFormatter({ month: "long", day: "numeric", year: "numeric" }),
    formatShortDay: createFormatter({ month: "short", day: "numeric" }),
    formatShortWeekdayAndDay: createTitleFormatter({
      weekday: "short",
      month: "short",
      day: "numeric"
    }),
    formatShortDate: createFormatter({ month: "short", day: "numeric", year: "numeric" }),
    formatFullDate: createFormatter({
      weekday: "long",
      month: "long",
      day: "numeric",
      year: "numeric"
    }),
    formatWeekday: createTitleFormatter({ weekday: "long" }),
    formatTime: createFormatter(
      { hour: "numeric", minute: "2-digit", hourCycle: uses24HourClock ? "h23" : "h12" },
      (time) => Date.parse(`1970-01-01T${time}:00Z`)
    ),
    listWeekdayNames: () =>
      Array.from({ length: DAYS_PER_WEEK }, (_, index) => formatWeekdayIndex(index))
  };
}
