import { useEffect, useState } from 'react';

/** Long enough to tap the next cell, so that rows stay still between two edits. */
const RELEASE_DELAY_MS = 500;

/** Returns `value` as it was when `isFrozen` became true, until shortly after `isFrozen` becomes false. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozen, setFrozen] = useState<{ value: Value } | null>(null);
  if (isFrozen && !frozen) setFrozen({ value });

  useEffect(() => {
    if (isFrozen || !frozen) return undefined;
    const timer = setTimeout(() => setFrozen(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFrozen, frozen]);

  return frozen ? frozen.value : value;
}
