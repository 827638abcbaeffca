import { startTransition, useEffect, useState } from "react";

// False until the first frame is on screen; what then follows renders without blocking.
export function usePainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setPainted(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
