import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { strFromU8, unzipSync } from "fflate";

const NOTIFEE_CORE_DIRECTORY = "node_modules/@notifee/react-native/android/libs";

function runAutolinking(command, rootDirectory) {
  const executable = require.resolve("expo/bin/autolinking");
  const options = [command, "--platform", "android", "--json"];
  return JSON.parse(
    execFileSync(process.execPath, [executable, ...options], { cwd: rootDirectory })
  );
}

function readLinkedManifests(rootDirectory) {
  const { modules } = runAutolinking("resolve", rootDirectory);
  const { dependencies } = runAutolinking("react-native-config", rootDirectory);
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android)
  ]
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"));
}

// Notifee declares its permissions in the plain-text manifest of a prebuilt archive.
function readNotifeeCoreManifest(rootDirectory) {
  const directory = path.join(rootDirectory, NOTIFEE_CORE_DIRECTORY);
  const fileNames = fs.readdirSync(directory, { recursive: true });
  const archiveName = fileNames.find((fileName) => fileName.endsWith(".aar"));
  const entries = unzipSync(fs.readFileSync(path.join(directory, archiveName)));
  return strFromU8(entries["AndroidManifest.xml"]);
}

function parsePermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission\b[^>]*>/g)].map(([element]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1],
    isRemoved: element.includes('tools:node="remove"')
  }));
}

/**
 * Returns the sorted permission names that Gradle merges from `appManifest` and the manifests of
 * the linked npm packages. Maven dependencies, such as AndroidX, are not available to this function.
 */
export function listMergedPermissions(appManifest, rootDirectory) {
  const permissions = [
    appManifest,
    readNotifeeCoreManifest(rootDirectory),
    ...readLinkedManifests(rootDirectory)
  ].flatMap(parsePermissions);
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}
