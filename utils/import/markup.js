import { Parser } from "htmlparser2";
import { Marked } from "marked";

const BLOCK_TAGS =
  "blockquote div figcaption figure h1 h2 h3 h4 h5 h6 hr li ol p pre table tr ul".split(" ");
const INLINE_TAGS =
  "a b br code del em font i img input label mark s span strike strong sub sup tbody td th thead u".split(
    " "
  );
const TAG = String.raw`/?(?:${[...BLOCK_TAGS, ...INLINE_TAGS].join("|")})(?:\s+[\w-]+=[^<>]*|\s*/?)>`;
// Diaries contain "<sigh>" and "tea&notes", which HTML would read as a tag and an entity.
const LITERAL_CHARACTER = new RegExp(String.raw`<(?!${TAG})|&(?!#?\w+;)`, "gi");

const MARKDOWN_ESCAPE = /\\([!-/:-@[-`{-~])/g;
// Most Day One entries have no other markup than a heading and photos, and marked is slow.
const WORDLESS_PREFIX = /^#{1,6} |^!\[\]\(dayone-moment:[\w/-]*\)/;
const MARKDOWN_SYNTAX = /^\s*[#>+-]|(?:^|[^\\])[*_`[<&]/;
// marked needs more than linear time for some lines, so a longer line keeps its markup.
const MAX_MARKDOWN_LINE_LENGTH = 5000;
// A link definition, such as "[me]: tired", would print nothing.
const markdownParser = new Marked({ gfm: false, tokenizer: { def: () => undefined } });

/** Returns the text of `html`, with a line for each block and the address after each link. */
export function convertHtmlToText(html) {
  if (!/[<&]/.test(html)) return html;
  const lines = [""];
  // For each open list, the next item's number, or null for bullets.
  const itemNumbers = [];
  let marker = "";
  let linkAddress = "";

  function appendText(text) {
    if (lines.at(-1) === "" && text.trim() === "") return;
    lines[lines.length - 1] += marker + text;
    marker = "";
  }
  function endBlock(name) {
    if (BLOCK_TAGS.includes(name) && lines.at(-1) !== "") lines.push("");
  }
  function startListItem() {
    const itemNumber = itemNumbers.at(-1);
    marker = itemNumber ? `${itemNumber}. ` : "• ";
    if (itemNumber) itemNumbers[itemNumbers.length - 1] += 1;
  }

  new Parser({
    // Rich text editors write ordinary spaces as &nbsp;.
    ontext: (text) => appendText(text.replaceAll("\u00a0", " ")),
    onopentag(name, attributes) {
      endBlock(name);
      if (name === "br") lines.push("");
      if (name === "img") appendText(attributes.alt ?? "");
      if (name === "a") linkAddress = attributes.href ?? "";
      if (name === "ul") itemNumbers.push(null);
      if (name === "ol") itemNumbers.push(Number(attributes.start) || 1);
      if (name === "li") startListItem();
    },
    onclosetag(name) {
      const isHiddenAddress =
        name === "a" && linkAddress.startsWith("http") && !lines.at(-1).endsWith(linkAddress);
      if (isHiddenAddress) appendText(` (${linkAddress})`);
      if (name === "td" || name === "th") appendText(" ");
      if (name === "ul" || name === "ol") itemNumbers.pop();
      if (name === "li") marker = "";
      endBlock(name);
    }
  }).end(html.replace(LITERAL_CHARACTER, (character) => (character === "<" ? "&lt;" : "&amp;")));
  return lines.join("\n").trim();
}

function convertMarkdownLine(markdownLine) {
  const line = markdownLine.replace(WORDLESS_PREFIX, "");
  return line.length <= MAX_MARKDOWN_LINE_LENGTH && MARKDOWN_SYNTAX.test(line)
    ? convertHtmlToText(markdownParser.parse(line.trim()))
    : line.replace(MARKDOWN_ESCAPE, "$1");
}

/** Returns the text of `markdown`. Each line stays a line, as in the diary apps' editors. */
export function convertMarkdownToText(markdown) {
  return markdown.split("\n").map(convertMarkdownLine).join("\n");
}
