import { createSketchService } from "../../services/sketchService";

const UNAVAILABLE = { error: "unavailable" };
const SKETCH = { word: "umbrella", svgPath: "M0.2 0.3 L0.5 0.1" };
const FILLED_SKETCH = {
  ...SKETCH,
  fills: [{ color: "red", svgPath: "M0 0L1 0L1 1" }],
  variantCount: 4
};

function requestSketch(fetchResponse, signal) {
  global.fetch = jest.fn(fetchResponse);
  const sketchService = createSketchService("https://sketch.example/");
  return sketchService.requestSketch({ word: "umbrella", language: "de", variant: 2, signal });
}

const respondWith = (status, text) => async () => new Response(text, { status });

test("posts the word, its language and the variant, and nothing else", async () => {
  await requestSketch(respondWith(200, JSON.stringify(SKETCH)));
  const [request] = global.fetch.mock.calls[0];
  expect(request).toMatchObject({
    method: "POST",
    url: "https://sketch.example/sketch",
    credentials: "omit"
  });
  expect(await request.json()).toEqual({ word: "umbrella", language: "de", variant: 2 });
});

test.each([
  [200, JSON.stringify(SKETCH), SKETCH],
  [200, JSON.stringify(FILLED_SKETCH), FILLED_SKETCH],
  [404, '{"error":"not_found"}', { error: "not_found" }],
  [422, '{"error":"rejected"}', { error: "rejected" }],
  [503, '{"error":"unavailable"}', UNAVAILABLE],
  [404, '{"statusCode":404,"error":"Not Found"}', UNAVAILABLE],
  [502, "Bad Gateway", UNAVAILABLE],
  [200, "<html>Sign in to the hotel network</html>", UNAVAILABLE],
  [200, '{"word":"umbrella","svgPath":5}', UNAVAILABLE],
  [200, "null", UNAVAILABLE],
  [200, "", UNAVAILABLE]
])("status %i with the body %s", async (status, text, expected) => {
  expect(await requestSketch(respondWith(status, text))).toEqual(expected);
});

test("a network error is unavailable", async () => {
  expect(await requestSketch(() => Promise.reject(new Error("fetch failed")))).toEqual(UNAVAILABLE);
});

test("an aborted request is unavailable", async () => {
  const controller = new AbortController();
  // expo/fetch rejects with a FetchError, not an AbortError.
  const waitForAbort = ({ signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("fetch failed: aborted")));
    });
  const result = requestSketch(waitForAbort, controller.signal);
  controller.abort();
  expect(await result).toEqual(UNAVAILABLE);
});
