import { DAYS_PER_WEEK, getDayNumber, listMonthsOfYear, listWeeks } from "../dates/dates";
import { layOutHandwriting, layOutThumbnail, positionBlocks } from "./blocks";
import { CONTENT } from "./paper";

const YEAR_GRID = { y: 92, columnCount: 3, columnPitch: 120, rowPitch: 117, cellSize: 14.3 };
const MINI_MONTH_TITLE_HEIGHT = 20;
const MONTH_GRID = { weekdayY: 110, y: 138, height: 414, maxRowPitch: 80, sketchSize: 44 };
const DAB_SIZE = { width: 26, height: 14 };

const indexByDate = (days) => new Map(days.map((day) => [day.entry.date, day]));

function listCells(weeks) {
  return weeks
    .flatMap((week, row) => week.map((date, column) => ({ date, row, column })))
    .filter((cell) => cell.date);
}

function layOutMiniMonth(month, origin, daysByDate, { dateFormat, language }) {
  const size = YEAR_GRID.cellSize;
  const titleStyle = { x: origin.x, width: size * DAYS_PER_WEEK, size: 15, language };
  const title = layOutHandwriting(dateFormat.formatMonthName(month), titleStyle);
  const cells = listCells(listWeeks(month, dateFormat.firstWeekday)).flatMap((cell) => {
    const x = origin.x + cell.column * size;
    const y = origin.y + MINI_MONTH_TITLE_HEIGHT + cell.row * size;
    const day = daysByDate.get(cell.date);
    if (day) return layOutThumbnail(day, { x, y, size });
    return [{ type: "dot", x: x + size / 2, y: y + size / 2 }];
  });
  return [...positionBlocks(title, origin.y), ...cells];
}

export function layOutYearPage(year, days, context) {
  const daysByDate = indexByDate(days);
  const title = layOutHandwriting(year, { size: 38, language: context.language });
  const months = listMonthsOfYear(year).flatMap((month, index) => {
    const x = CONTENT.x + (index % YEAR_GRID.columnCount) * YEAR_GRID.columnPitch;
    const y = YEAR_GRID.y + Math.floor(index / YEAR_GRID.columnCount) * YEAR_GRID.rowPitch;
    return layOutMiniMonth(month, { x, y }, daysByDate, context);
  });
  return [...positionBlocks(title, CONTENT.y), ...months];
}

function layOutDayCell(date, day, { x, y, width }) {
  const size = MONTH_GRID.sketchSize;
  const numberY = y + size + 3;
  const mood = day?.entry.mood;
  const dab = { type: "dab", mood, x: x + (width - DAB_SIZE.width) / 2, y: numberY, ...DAB_SIZE };
  const numberStyle = { x, width, size: 13, color: day ? "text" : "textSecondary" };
  return [
    ...layOutThumbnail(day, { x: x + (width - size) / 2, y, size }),
    ...(mood ? [dab] : []),
    ...positionBlocks(layOutHandwriting(String(getDayNumber(date)), numberStyle), numberY)
  ];
}

export function layOutMonthPage(month, days, { dateFormat, language }) {
  const daysByDate = indexByDate(days);
  const weeks = listWeeks(month, dateFormat.firstWeekday);
  const width = CONTENT.width / DAYS_PER_WEEK;
  const rowPitch = Math.min(MONTH_GRID.maxRowPitch, MONTH_GRID.height / weeks.length);
  const getColumnFrame = (column) => ({ x: CONTENT.x + column * width, width });

  const title = layOutHandwriting(dateFormat.formatMonthName(month), { size: 46, language });
  const weekdays = dateFormat.listWeekdayNames().flatMap((name, column) => {
    const style = { ...getColumnFrame(column), size: 15, color: "textSecondary", language };
    return positionBlocks(layOutHandwriting(name, style), MONTH_GRID.weekdayY);
  });
  const cells = listCells(weeks).flatMap(({ date, row, column }) => {
    const frame = { ...getColumnFrame(column), y: MONTH_GRID.y + row * rowPitch };
    return layOutDayCell(date, daysByDate.get(date), frame);
  });
  return [...positionBlocks(title, CONTENT.y + 4), ...weekdays, ...cells];
}
