import { Asset } from "expo-asset";
import { downloadUrl } from "./browserFiles";

async function readFont(source) {
  const response = await fetch(Asset.fromModule(source).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** A web page cannot print to a file, so the book downloads as the HTML that a phone prints. */
export function createBrowserPrinting(scenarios) {
  return {
    readFont,
    async createPdf(html) {
      if (scenarios.has("print-error")) throw new Error("Simulated print failure");
      if (scenarios.has("print-pending")) await new Promise(() => {});
      return URL.createObjectURL(new Blob([html], { type: "text/html" }));
    },
    sharePdf: async (url, fileName) => downloadUrl(url, `${fileName}.html`),
    deletePdf: (url) => URL.revokeObjectURL(url)
  };
}
