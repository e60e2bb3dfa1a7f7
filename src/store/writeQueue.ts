import { memoizeOne } from 'memoize-one';

import type { SqlConnection } from '../db/connection';
import type { OpenDatabase } from '../db/openDatabase';
import { saveAppData } from '../db/repository';
import type { AppData } from '../domain/types';

/** Must be pure, because it runs again when an earlier write fails. It may throw to reject. */
export type Mutation = (data: AppData) => AppData;
export type DataChange = { before: AppData; after: AppData };
export type WriteOptions = {
  /** When false, the change is published only after it is committed. Defaults to true. */
  isOptimistic?: boolean;
};

export type WriteQueue = {
  /** Resolves after COMMIT. On rejection the mutation's effect is no longer published. */
  writeData: (mutation: Mutation, options?: WriteOptions) => Promise<DataChange>;
  /** Runs `task` after all earlier work, with exclusive use of the connection. */
  enqueueTask: <T>(task: (connection: SqlConnection) => Promise<T>) => Promise<T>;
};

function applyIfAccepted(data: AppData, mutation: Mutation): AppData {
  try {
    return mutation(data);
  } catch {
    // The mutation runs again when it reaches the head of the queue, which reports the error.
    return data;
  }
}

/**
 * Serialises all access to the connection. The published data is always the committed data with
 * the pending mutations applied, so dropping a failed mutation reverts it and nothing else.
 */
export function createWriteQueue(
  database: OpenDatabase,
  publishData: (data: AppData) => void,
): WriteQueue {
  const pendingMutations = new Set<Mutation>();
  let committedData = database.data;
  let publishedData = database.data;
  let lastTask: Promise<unknown> = Promise.resolve();

  function publishPendingData(): void {
    const data = [...pendingMutations].reduce(applyIfAccepted, committedData);
    if (data === publishedData) return;
    publishedData = data;
    publishData(data);
  }

  function enqueueTask<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T> {
    const result = lastTask.then(() => task(database.connection));
    lastTask = result.catch(() => undefined);
    return result;
  }

  function writeData(
    mutation: Mutation,
    { isOptimistic = true }: WriteOptions = {},
  ): Promise<DataChange> {
    // Memoizing commits the objects that are already on screen, so a commit publishes nothing.
    const applyMutation = memoizeOne(mutation);
    if (isOptimistic) {
      pendingMutations.add(applyMutation);
      publishPendingData();
    }
    return enqueueTask(async (connection) => {
      try {
        const before = committedData;
        const after = applyMutation(before);
        await saveAppData(connection, before, after);
        committedData = after;
        return { before, after };
      } finally {
        pendingMutations.delete(applyMutation);
        publishPendingData();
      }
    });
  }

  return { writeData, enqueueTask };
}
