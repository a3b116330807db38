import { randomUUID } from "expo-crypto";

export const createId = () => randomUUID();
