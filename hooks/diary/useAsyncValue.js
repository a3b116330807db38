import { useCallback, useEffect, useState } from "react";

/**
 * Runs `load` whenever its identity changes. The previous `data` stays until the new result
 * arrives, and a result that arrives late is ignored. `data` is undefined before the first result.
 */
export default function useAsyncValue(load) {
  const [result, setResult] = useState({ data: undefined, error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ data, error: null }),
      (error) => isCurrent && setResult({ data: undefined, error })
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...result, retry };
}
