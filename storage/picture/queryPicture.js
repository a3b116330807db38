import { getPeriodType } from "../../utils/dates/periods";
import { queryDay, queryMonth, queryYear } from "../diary/queries";

async function queryDayPeriod(diary, date) {
  const day = await queryDay(diary, date);
  return { daysByDate: new Map(day ? [[date, day]] : []), isDamaged: Boolean(day?.isDamaged) };
}

const QUERIES_BY_PERIOD_TYPE = { day: queryDayPeriod, month: queryMonth, year: queryYear };

/** Resolves to `{ daysByDate, isDamaged }`, or to null if `period` is invalid or has no entry. */
export async function queryPicture(diary, period) {
  const queryPeriod = QUERIES_BY_PERIOD_TYPE[getPeriodType(period)];
  if (!queryPeriod) return null;
  const content = await queryPeriod(diary, period);
  return content.daysByDate.size > 0 || content.isDamaged ? content : null;
}
