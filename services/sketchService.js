import createClient from "openapi-fetch";

const UNAVAILABLE = { error: "unavailable" };
const WORD_ERRORS = ["not_found", "rejected"];

function parseResponseBody(body) {
  if (typeof body?.word === "string" && typeof body.svgPath === "string") {
    const { word, svgPath, fills, variantCount } = body;
    return { word, svgPath, fills, variantCount };
  }
  return WORD_ERRORS.includes(body?.error) ? { error: body.error } : UNAVAILABLE;
}

export function createSketchService(baseUrl) {
  /** @type {import("openapi-fetch").Client<import("./api/schema").paths>} */
  const client = createClient({ baseUrl, credentials: "omit" });

  return {
    /**
     * Never rejects: a network error, an abort and an unexpected body are all "unavailable".
     * The caller enforces the timeout through `signal` and validates the sketch.
     * @returns {Promise<{word: string, svgPath: string, fills: unknown, variantCount: unknown} | {error: "not_found" | "rejected" | "unavailable"}>}
     */
    async requestSketch({ word, language, variant, signal }) {
      try {
        const body = { word, language, variant };
        const { data, error } = await client.POST("/sketch", { body, signal });
        return parseResponseBody(data ?? error);
      } catch {
        return UNAVAILABLE;
      }
    }
  };
}
