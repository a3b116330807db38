import { foldText } from "../../text/foldText";

// The header of an exported spreadsheet. These names are part of the file format, not interface
// text: import recognises the file and the language of its drawing names by them.
export const SPREADSHEET_HEADERS = {
  en: { date: "Date", line: "Line", mood: "Mood", drawing: "Drawing", note: "Note" },
  es: { date: "Fecha", line: "Línea", mood: "Ánimo", drawing: "Dibujo", note: "Nota" },
  pt: { date: "Data", line: "Linha", mood: "Humor", drawing: "Desenho", note: "Nota" },
  fr: { date: "Date", line: "Ligne", mood: "Humeur", drawing: "Dessin", note: "Note" },
  de: { date: "Datum", line: "Zeile", mood: "Stimmung", drawing: "Zeichnung", note: "Notiz" },
  ja: { date: "日付", line: "一行", mood: "気分", drawing: "絵", note: "メモ" },
  ko: { date: "날짜", line: "한 줄", mood: "기분", drawing: "그림", note: "메모" },
  zh: { date: "日期", line: "一句话", mood: "心情", drawing: "图画", note: "备注" }
};

// Further names that people give their columns, by role.
const COMMON_NAMES = {
  date: "fulldate entrydate dates 日付け 年月日 日時 일자",
  timestamp: "datetime timestamp created createdat createdtime creationdate when",
  year: "year año ano année jahr 年 년",
  month: "month mes mês mois monat 月 월",
  day: "day día dia jour tag 日 일",
  time: "time hora heure uhrzeit zeit 時刻 時間 时间 시간",
  title: "title notetitle subject headline summary título titre titel タイトル 題名 제목 标题",
  text: "text entry notes body content diary journal journalentry description comment comments message memo texto entrada notas diario texte eintrag notizen inhalt 本文 内容 日記 내용 일기 日记 正文",
  mood: "rating moodscore moodrating feeling estadodeánimo laune 감정 情绪",
  activities:
    "activities activity tags actividades etiquetas atividades activités aktivitäten タグ 活動 활동 태그 活动 标签",
  ignored: "id uuid index row unnamed weekday dayofweek wochentag 曜日 요일 星期"
};

/** Returns a column's name without case, accents, punctuation or a remark such as "(1-5)". */
function toColumnKey(name) {
  return foldText(name).replace(/\(.*|[\s\d!-/:-@[-`]/g, "");
}

const SPREADSHEET_ROLES = { date: "date", line: "title", mood: "mood", note: "text" };

const rolesByKey = new Map([
  ...Object.entries(COMMON_NAMES).flatMap(([role, names]) =>
    names.split(" ").map((name) => [toColumnKey(name), role])
  ),
  ...Object.entries(SPREADSHEET_ROLES).flatMap(([field, role]) =>
    Object.values(SPREADSHEET_HEADERS).map((header) => [toColumnKey(header[field]), role])
  )
]);

/** Returns a key of COMMON_NAMES, or null for an unknown name. */
export const findColumnRole = (name) => rolesByKey.get(toColumnKey(name)) ?? null;

/** Returns the index of the column `name` in `header`, or -1. */
export function findColumn(header, name) {
  return header.map(toColumnKey).indexOf(toColumnKey(name));
}
