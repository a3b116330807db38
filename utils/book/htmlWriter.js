import { escape } from "html-escaper";
import { LIGHT_COLORS } from "../../constants/colors";
import { createScheduler } from "../import/scheduler";
import { writeSvg } from "../sketch/svgWriter";
import { PAGE_HEIGHT, PAGE_WIDTH } from "./paper";
import { PAGE_VIEW_BOX, getFontFamily, listTextElements, renderPagePaths } from "./renderPage";

// A box as tall as the paper can round up and spill onto a blank page.
const PAGE_BOX_CLEARANCE = 4;

const formatPoints = (value) => `${Number(value.toFixed(2))}pt`;

function writeText({ text, x, y, width, height, font, fontSize, color, align, direction }, scale) {
  const lengths = { left: x, top: y, width, "line-height": height, "font-size": fontSize };
  const declarations = [
    ...Object.entries(lengths).map(([name, value]) => `${name}:${formatPoints(value * scale)}`),
    `color:${LIGHT_COLORS[color]}`,
    `text-align:${align}`
  ];
  return `<p class="${font}" dir="${direction}" style="${declarations.join(";")}">${escape(text)}</p>`;
}

function writePage(elements, palette, scale) {
  const svg = writeSvg(renderPagePaths(elements, palette), PAGE_VIEW_BOX, {});
  const texts = listTextElements(elements).map((element) => writeText(element, scale));
  return `<section><div>${svg}${texts.join("")}</div></section>`;
}

async function writeFontRules(pages, readFont) {
  const usedFonts = new Set(pages.flatMap(listTextElements).map(({ font }) => font));
  const rules = [...usedFonts].filter(getFontFamily).map(async (font) => {
    const family = getFontFamily(font);
    return `@font-face{font-family:${family};src:url(data:font/ttf;base64,${await readFont(font)})}
.${font}{font-family:${family},sans-serif}`;
  });
  return (await Promise.all(rules)).join("\n");
}

function writeLayoutRules({ width, height }, scale) {
  return `@page{size:${width}pt ${height}pt;margin:0}
body{margin:0;width:${width}pt;font-family:sans-serif;-webkit-text-size-adjust:none}
section{position:relative;height:${height - PAGE_BOX_CLEARANCE}pt;overflow:hidden;break-inside:avoid}
section+section{break-before:page}
div{position:relative;width:${formatPoints(PAGE_WIDTH * scale)};margin:0 auto}
svg{display:block;width:100%;height:${height}pt}
p{position:absolute;margin:0;white-space:pre}`;
}

/**
 * Resolves to a self-contained HTML document of `pages`, each a list of elements. `readFont(font)`
 * resolves to a font file in Base64, and is called only for the fonts that the pages use.
 */
export async function writeBookHtml(
  { pages, title, languageTag, paperSize, palette, readFont },
  taskOptions
) {
  const scale = paperSize.height / PAGE_HEIGHT;
  const scheduler = createScheduler(taskOptions);
  const sections = await scheduler.mapItems(pages, (page) => writePage(page, palette, scale));
  return `<!DOCTYPE html>
<html lang="${languageTag}"><head><meta charset="utf-8"><title>${escape(title)}</title><style>
${await writeFontRules(pages, readFont)}
${writeLayoutRules(paperSize, scale)}
</style></head><body>${sections.join("\n")}</body></html>`;
}
