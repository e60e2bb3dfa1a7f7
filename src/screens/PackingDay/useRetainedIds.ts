import { useEffect, useState } from 'react';

import { PACKING_DAY_UNDO_TIMEOUT_MS } from '../../constants/timeouts';
import { useAccessibleTimeout } from '../../hooks/useAccessibleTimeout';

type RetainedIds = {
  retainedIds: ReadonlySet<string>;
  /** Adds `itemId` to the set for one undo timeout, restarting its timer if it has one. */
  retainItem: (itemId: string) => void;
};

/** Tracks the rows that were just ticked and stay in the list so that they can be unticked. */
export function useRetainedIds(): RetainedIds {
  const timeoutMs = useAccessibleTimeout(PACKING_DAY_UNDO_TIMEOUT_MS);
  const [timersById] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());
  const [retainedIds, setRetainedIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => () => timersById.forEach(clearTimeout), [timersById]);

  function releaseItem(itemId: string): void {
    timersById.delete(itemId);
    setRetainedIds(new Set(timersById.keys()));
  }

  function retainItem(itemId: string): void {
    clearTimeout(timersById.get(itemId));
    timersById.set(
      itemId,
      setTimeout(() => releaseItem(itemId), timeoutMs),
    );
    setRetainedIds(new Set(timersById.keys()));
  }

  return { retainedIds, retainItem };
}
