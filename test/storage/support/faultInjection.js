import { UnreadableValueError } from "../../../storage/keyValue/storageErrors";
import { createFakeKeyValueStore } from "../../support/fakeKeyValueStore";

/**
 * - "failure": one step rejects and has no effect.
 * - "false failure": one step has its effect, but its call rejects.
 * - "kill": that step and every later step has no effect.
 */
export const FAULT_TYPES = ["failure", "false failure", "kill"];

const METHOD_NAMES = [
  "getItem",
  "multiGet",
  "getAllKeys",
  "setItem",
  "multiSet",
  "removeItem",
  "multiRemove"
];

class InjectedError extends Error {}

/**
 * A fake store on which `injectFault({ type, stepIndex })` schedules a fault, counting steps from
 * that call. `hasFaultOccurred` tells whether the step was reached; `recover()` ends the fault.
 */
export function createFaultyStore(values) {
  const store = createFakeKeyValueStore({ values: new Map(values) });
  let rejectsCurrentCall = false;

  for (const methodName of METHOD_NAMES) {
    const callMethod = store[methodName];
    store[methodName] = async (...methodArguments) => {
      const result = await callMethod(...methodArguments);
      if (!rejectsCurrentCall) return result;
      rejectsCurrentCall = false;
      throw new InjectedError(`${methodName} rejected after it took effect`);
    };
  }

  store.injectFault = ({ type, stepIndex }) => {
    let stepCount = 0;
    store.hasFaultOccurred = false;
    store.interceptStep = (step) => {
      const isFaulty = type === "kill" ? stepCount >= stepIndex : stepCount === stepIndex;
      stepCount += 1;
      if (!isFaulty) return;
      store.hasFaultOccurred = true;
      if (type === "false failure") rejectsCurrentCall = true;
      else throw new InjectedError(`${type} at the ${step.type} of ${step.key}`);
    };
  };
  return store;
}

/** Resolves to whether `promise` resolved. An error that no fault explains is rethrown. */
export async function waitForOutcome(promise) {
  try {
    await promise;
    return true;
  } catch (error) {
    if (error instanceof InjectedError || error instanceof UnreadableValueError) return false;
    throw error;
  }
}
