// Exports the iOS and Android production bundles, prints their sizes, and fails if one is too
// large, or contains development code or a font that the app does not use.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_SIZE = 8e6;
const EXPECTED_FONTS = [
  "Caveat_600SemiBold",
  "Feather",
  "Inter_400Regular",
  "Inter_600SemiBold",
  "KleeOne_600SemiBold",
  "MaShanZheng_400Regular",
  "NanumPenScript_400Regular"
];
// expo-router imports this font on Android for its native tabs, which the app does not use.
const ROUTER_FONT = "MaterialSymbols_400Regular";
// Source map paths are relative to the project root and start with a slash.
const ENTRY_SOURCE = "/index.js";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));
const formatSize = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function exportBundles(outputDirectory) {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const options = ["--output-dir", outputDirectory, "--source-maps", "--dump-assetmap"];
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(process.execPath, [expoCli, "export", ...options, ...platformOptions], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"]
  });
}

function readBundle(outputDirectory, platform) {
  const resolveOutput = (file) => path.join(outputDirectory, file);
  const { bundle, assets } = readJson(resolveOutput("metadata.json")).fileMetadata[platform];
  const assetMap = Object.values(readJson(resolveOutput("assetmap.json")));
  const assetPaths = [...new Set(assets.map((asset) => resolveOutput(asset.path)))];
  const assetHashes = assetPaths.map((assetPath) => path.basename(assetPath));
  const fonts = assetMap.filter(
    ({ type, fileHashes }) => ["ttf", "otf"].includes(type) && assetHashes.includes(fileHashes[0])
  );
  return {
    sources: readJson(resolveOutput(`${bundle}.map`)).sources,
    fontNames: fonts.map(({ name }) => name),
    bytecodeSize: fs.statSync(resolveOutput(bundle)).size,
    assetSizes: assetPaths.map((assetPath) => fs.statSync(assetPath).size)
  };
}

function findViolations({ sources, fontNames, bytecodeSize }) {
  return [
    ...(bytecodeSize < MAX_BYTECODE_SIZE
      ? []
      : [`the bytecode exceeds ${formatSize(MAX_BYTECODE_SIZE)}`]),
    // A change of the path format would otherwise disable the next check unnoticed.
    ...(sources.includes(ENTRY_SOURCE) ? [] : [`the source map does not list ${ENTRY_SOURCE}`]),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `development module ${source}`),
    ...fontNames
      .filter((name) => !EXPECTED_FONTS.includes(name) && name !== ROUTER_FONT)
      .map((name) => `unexpected font ${name}`),
    ...EXPECTED_FONTS.filter((name) => !fontNames.includes(name)).map(
      (name) => `missing font ${name}`
    )
  ];
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "pencilday-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(outputDirectory, platform);
    const totalAssetSize = bundle.assetSizes.reduce((total, size) => total + size, 0);
    console.log(
      `${platform}: Hermes bytecode ${formatSize(bundle.bytecodeSize)}, ` +
        `${bundle.assetSizes.length} assets ${formatSize(totalAssetSize)}`
    );
    for (const violation of findViolations(bundle)) {
      console.error(`${platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
