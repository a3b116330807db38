import { escape } from "html-escaper";
import { LIGHT_COLORS } from "../../constants/colors";
import { createScheduler } from "../common/scheduler";
import { ROOT_PROPS } from "../sketch/renderSketch";
import { writeAttributes } from "../sketch/svgWriter";
import { writeFontRules } from "./fontRules";
import { PAGE_HEIGHT, PAGE_WIDTH } from "./paper";
import { PAGE_VIEW_BOX, listTextElements, renderPagePaths } from "./renderPage";

// A box as tall as the paper can round up and spill onto a blank page.
const PAGE_BOX_CLEARANCE = 4;

/** Returns the name of the file, which is also the title of a book without one. */
export const getBookName = (period) => `Pencilday-${period}`;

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

/** Most path data occurs several times in a book, so each is defined once and used by its id. */
function createPathWriter() {
  const idsByData = new Map();
  return {
    writeUse({ d, ...props }) {
      if (!idsByData.has(d)) idsByData.set(d, `p${idsByData.size}`);
      return `<use href="#${idsByData.get(d)}" ${writeAttributes(props)}/>`;
    },
    writeDefinitions() {
      const paths = [...idsByData].map(([d, id]) => `<path id="${id}" d="${d}"/>`);
      return `<svg style="height:0"><defs>${paths.join("")}</defs></svg>`;
    }
  };
}

function writePage(elements, { palette, scale, writeUse }) {
  const uses = renderPagePaths(elements, palette).map(writeUse);
  const svg = `<svg viewBox="${PAGE_VIEW_BOX}" ${writeAttributes(ROOT_PROPS)}>${uses.join("")}</svg>`;
  const texts = listTextElements(elements).map((element) => writeText(element, scale));
  return `<section><div>${svg}${texts.join("")}</div></section>`;
}

function writeLayoutRules({ width, height }, scale) {
  return `@page{size:${width}pt ${height}pt;margin:0}
body{margin:0;width:${width}pt;font-family:sans-serif;-webkit-text-size-adjust:none}
section{position:relative;height:${height - PAGE_BOX_CLEARANCE}pt;overflow:hidden;page-break-inside:avoid}
section+section{page-break-before:always}
div{position:relative;width:${formatPoints(PAGE_WIDTH * scale)};margin:0 auto}
svg{display:block;width:100%;height:${height}pt}
p{position:absolute;margin:0;white-space:pre}`;
}

/**
 * Resolves to a self-contained HTML document of `pages`, each a list of elements. `readFont(font)`
 * resolves to the bytes of a font, and is called only for the fonts that the pages use.
 */
export async function writeBookHtml(
  { pages, title, languageTag, paperSize, palette, readFont },
  taskOptions
) {
  const scale = paperSize.height / PAGE_HEIGHT;
  const scheduler = createScheduler(taskOptions);
  const { writeUse, writeDefinitions } = createPathWriter();
  const sections = await scheduler.mapItems(pages, (page) =>
    writePage(page, { palette, scale, writeUse })
  );
  return `<!DOCTYPE html>
<html lang="${languageTag}"><head><meta charset="utf-8"><title>${escape(title)}</title><style>
${await writeFontRules(pages, readFont)}
${writeLayoutRules(paperSize, scale)}
</style></head><body>${writeDefinitions()}${sections.join("\n")}</body></html>`;
}
