import * as v from "valibot";

/** Returns the output of `schema` for `value`, or undefined if `value` is invalid. */
export function parseIfValid(schema, value) {
  const { success, output } = v.safeParse(schema, value, { abortEarly: true });
  return success ? output : undefined;
}

export function createIntegerSchema(minValue) {
  return v.pipe(v.number(), v.safeInteger(), v.minValue(minValue));
}

/** Returns `schema` for a field that may be null or absent. An absent field becomes null. */
export const defaultToNull = (schema) => v.nullish(schema, null);

/** The default or fallback of a list. As a function, it gives each record an array of its own. */
export const createEmptyList = () => [];
