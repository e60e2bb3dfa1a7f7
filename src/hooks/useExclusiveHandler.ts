import { useRef } from 'react';

/** Returns a handler that ignores calls while an earlier call is pending. */
export function useExclusiveHandler(handler: () => Promise<unknown>): () => Promise<void> {
  const isPending = useRef(false);
  return async () => {
    if (isPending.current) return;
    isPending.current = true;
    await handler().finally(() => {
      isPending.current = false;
    });
  };
}
