import { useEffect, useState, type ReactNode } from 'react';

/** Leaves its children, and the modules that only they need, out of the first frame. */
export function AfterFirstFrame({ children }: { children: () => ReactNode }): ReactNode {
  // Not a deferred value, whose render would start again at every press and might never end.
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children();
}
