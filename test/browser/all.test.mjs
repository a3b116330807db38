// Node runs each test file in its own process. Importing the suites lets them share one session.
import "./suites/backup.mjs";
import "./suites/book.mjs";
import "./suites/calendar.mjs";
import "./suites/drawing.mjs";
import "./suites/editor.mjs";
import "./suites/import.mjs";
import "./suites/touch.mjs";
