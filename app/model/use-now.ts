import { MINUTE } from '@ripieno/contract/durations';
import { useEffect, useState } from 'react';

/** The time, renewed every minute, for screens that stay open while an event starts. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
