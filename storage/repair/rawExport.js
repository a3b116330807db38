export const RAW_EXPORT_FILE = {
  name: "Pencilday raw data.json",
  mimeType: "application/json",
  UTI: "public.json"
};

/**
 * Resolves to the chunks of a JSON object with every stored key and its value, as a string and
 * without validation. A value whose read rejects is null.
 */
export async function exportRawStorage(keyValueStore, onProgress) {
  const keys = [...(await keyValueStore.getAllKeys())].sort();
  const chunks = [];
  for (const [index, key] of keys.entries()) {
    const value = await keyValueStore.getItem(key).catch(() => null);
    chunks.push(`${index > 0 ? "," : ""}\n${JSON.stringify(key)}:${JSON.stringify(value)}`);
    onProgress((index + 1) / keys.length);
  }
  return ["{", ...chunks, "\n}"];
}
