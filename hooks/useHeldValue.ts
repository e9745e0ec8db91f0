import { useEffect, useState } from 'react';

/** onPress can follow onPressOut as an event of its own. */
const RELEASE_DELAY_MS = 250;

export interface HoldHandlers {
  onPressIn(): void;
  onPressOut(): void;
}

/** Returns value, or while a finger is down the value from when it went down. Give the handlers to each Pressable. */
export function useHeldValue<Value>(value: Value): [Value, HoldHandlers] {
  const [hold, setHold] = useState<{ value: Value; isReleased: boolean } | null>(null);
  useEffect(() => {
    if (!hold?.isReleased) return undefined;
    const timer = setTimeout(() => setHold(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  const shownValue = hold ? hold.value : value;
  return [
    shownValue,
    {
      onPressIn: () => setHold({ value: shownValue, isReleased: false }),
      onPressOut: () => setHold({ value: shownValue, isReleased: true }),
    },
  ];
}
