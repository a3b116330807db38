import { z } from "zod";

export function createErrorSchema(errorCode) {
  return z.object({ error: z.enum([errorCode]) });
}
