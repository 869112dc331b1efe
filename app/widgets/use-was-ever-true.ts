import { useState } from 'react';

/** True from the first render in which `condition` is true, until the component unmounts. */
export function useWasEverTrue(condition: boolean): boolean {
  const [wasEverTrue, setWasEverTrue] = useState(condition);
  if (condition && !wasEverTrue) setWasEverTrue(true);
  return wasEverTrue;
}
