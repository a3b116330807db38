import { createScheduler } from "../common/scheduler";
import { getMonth } from "../dates/dates";
import { getPeriodType } from "../dates/periods";
import { getLibrarySketch, toLibraryId } from "../sketch/library";
import {
  createSpacer,
  layOutCaption,
  layOutHandwriting,
  positionBlocks,
  sumHeights
} from "./blocks";
import { layOutMonthPage, layOutYearPage } from "./calendarPages";
import { layOutDayPages } from "./dayPages";
import { PAGE_HEIGHT, PAGE_WIDTH } from "./paper";

const PAGE_NUMBER_Y = 560;
const FIRST_INNER_PAGE_NUMBER = 2;
const CREDITS_FRAME = { x: 70, width: 280 };
const CREDITS_SKETCH_SIZE = 64;

function layOutCreditsPage({ days, damagedMonths }, { language, messages }) {
  const paragraphs = [
    ...messages.listCredits({ hasWordSketch: days.some((day) => day.isWordSketch) }),
    ...(damagedMonths.length > 0 ? [messages.describeDamage(damagedMonths)] : [])
  ];
  const size = CREDITS_SKETCH_SIZE;
  const sketch = getLibrarySketch(toLibraryId("book"));
  const blocks = [
    {
      height: size,
      elements: [{ type: "sketch", sketch, x: (PAGE_WIDTH - size) / 2, y: 0, size }]
    },
    ...layOutHandwriting(messages.signature, { size: 22, language }),
    ...paragraphs.flatMap((text) => [createSpacer(6), ...layOutCaption(text, CREDITS_FRAME)])
  ];
  return positionBlocks(blocks, (PAGE_HEIGHT - sumHeights(blocks)) / 2);
}

function addPageNumber(elements, index) {
  const caption = layOutCaption(String(FIRST_INNER_PAGE_NUMBER + index));
  return [...elements, ...positionBlocks(caption, PAGE_NUMBER_Y)];
}

const removeNote = (day) => ({ ...day, entry: { ...day.entry, note: null } });

/** Resolves to the elements of each page after the cover. `contents` is from readBookContents. */
export async function layOutInnerPages(contents, context, { includesNotes, signal }) {
  const { period } = contents;
  const days = includesNotes ? contents.days : contents.days.map(removeNote);
  const scheduler = createScheduler({ signal });
  const pages = getPeriodType(period) === "year" ? [layOutYearPage(period, days, context)] : [];
  for (const month of new Set(days.map((day) => getMonth(day.entry.date)))) {
    const monthDays = days.filter((day) => getMonth(day.entry.date) === month);
    pages.push(layOutMonthPage(month, monthDays, context));
    pages.push(...(await layOutDayPages(monthDays, context, scheduler)));
  }
  return [...pages.map(addPageNumber), layOutCreditsPage(contents, context)];
}
