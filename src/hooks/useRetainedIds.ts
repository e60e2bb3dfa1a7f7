import { useEffect, useState } from 'react';

import { useAccessibleTimeout } from './useAccessibleTimeout';
import { TICK_UNDO_TIMEOUT_MS } from '../constants/timeouts';

type RetainedIds = {
  retainedIds: ReadonlySet<string>;
  /** Adds `rowId` to the set for one undo timeout, restarting its timer if it has one. */
  retainId: (rowId: string) => void;
};

/** Tracks the rows that were just ticked and stay in the list so that they can be unticked. */
export function useRetainedIds(): RetainedIds {
  const timeoutMs = useAccessibleTimeout(TICK_UNDO_TIMEOUT_MS);
  const [timersById] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());
  const [retainedIds, setRetainedIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => () => timersById.forEach(clearTimeout), [timersById]);

  function releaseId(rowId: string): void {
    timersById.delete(rowId);
    setRetainedIds(new Set(timersById.keys()));
  }

  function retainId(rowId: string): void {
    clearTimeout(timersById.get(rowId));
    timersById.set(
      rowId,
      setTimeout(() => releaseId(rowId), timeoutMs),
    );
    setRetainedIds(new Set(timersById.keys()));
  }

  return { retainedIds, retainId };
}
