import {startTransition, useEffect, useState, type ReactNode} from 'react';

/** Mounts `children` in an interruptible render after its parent is shown. For content below the fold. */
export function DeferredMount({children}: {children: ReactNode}): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
