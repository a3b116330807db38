import { convertHtmlToText, convertMarkdownToText } from "../../utils/import/markup";

test.each([
  ["Tea &amp; <b>toast</b><br>at six", "Tea & toast\nat six"],
  ['<p dir="auto">One</p>\n<p>Two</p>', "One\nTwo"],
  ["<ul><li>Eggs</li><li><p>Milk</p></li></ul>", "• Eggs\n• Milk"],
  ['<ol start="3"><li>Up</li><li>Out</li></ol>', "3. Up\n4. Out"],
  ['<a href="https://example.org/a">the recipe</a>', "the recipe (https://example.org/a)"],
  ["<sigh> I <3 tea&notes, and a<b but c>d", "<sigh> I <3 tea&notes, and a<b but c>d"]
])("HTML %j becomes %j", (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

test.each([
  ["# Roof\\!\nLate\\. Very **late**\\.", "Roof!\nLate. Very late."],
  ["![](dayone-moment://B2)", ""],
  ["![Our tent](dayone-moment://B2)", "Our tent"],
  ["- Eggs\n> A quote\n2. Second", "• Eggs\nA quote\n2. Second"],
  ["[me]: tired", "[me]: tired"],
  ["\\*not emphasis\\* and snake_case_name", "*not emphasis* and snake_case_name"],
  ["좋아~ 너무~ <웃음> <laughs>", "좋아~ 너무~ <웃음> <laughs>"]
])("Markdown %j becomes %j", (markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});
