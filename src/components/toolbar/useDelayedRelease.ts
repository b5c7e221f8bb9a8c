import { useEffect, useState } from 'react';

/** Returns true while `isActive`, and for `delayMs` after it turns false. */
export function useDelayedRelease(isActive: boolean, delayMs: number): boolean {
  const [isHeld, setIsHeld] = useState(isActive);
  if (isActive && !isHeld) {
    setIsHeld(true);
  }

  useEffect(() => {
    if (isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setIsHeld(false), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, delayMs]);

  return isHeld;
}
