import easConfig from "../../eas.json";

const originalEnvironment = process.env;

function loadConfig(profile, sketchApiUrl, privacyPolicyUrl = "https://pencilday.example/privacy") {
  process.env = {
    EAS_BUILD_PROFILE: profile,
    EXPO_PUBLIC_SKETCH_API_URL: sketchApiUrl,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: privacyPolicyUrl
  };
  try {
    jest.resetModules();
    return require("../../app.config");
  } finally {
    process.env = originalEnvironment;
  }
}

test.each([undefined, "", "sketch.example", "http://sketch.example"])(
  "a production build fails with EXPO_PUBLIC_SKETCH_API_URL %j",
  (sketchApiUrl) => {
    expect(() => loadConfig("production", sketchApiUrl)).toThrow("EXPO_PUBLIC_SKETCH_API_URL");
  }
);

test("a production build fails without a privacy policy", () => {
  expect(() => loadConfig("production", "https://sketch.example", "")).toThrow(
    "EXPO_PUBLIC_PRIVACY_POLICY_URL"
  );
});

test("a production build accepts an https URL", () => {
  expect(loadConfig("production", "https://sketch.example").name).toBe("Pencilday");
});

test.each([undefined, "development", "preview"])("profile %s needs no URL", (profile) => {
  expect(loadConfig(profile, undefined).name).toBe("Pencilday");
});

test("eas.json has the profile that the check names", () => {
  expect(easConfig.build).toHaveProperty("production");
});
