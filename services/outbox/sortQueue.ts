import type { QueuedWrite } from './writes';

const getsLoomRunning = (write: QueuedWrite) =>
  write.kind === 'endStoppage' ||
  write.kind === 'repair' ||
  (write.kind === 'status' && write.body.status === 'running');

const dependsOn = (write: QueuedWrite, stuck: QueuedWrite) =>
  write.targetId === stuck.id ||
  // Queued behind a restart that was then refused, a stop would be refused too.
  (write.kind === 'startStoppage' &&
    write.loomId === stuck.loomId &&
    getsLoomRunning(stuck) &&
    write.position <= (stuck.refusal?.queueEnd ?? 0));

/** A write that cannot be sent holds back only the writes that depend on it. The rest wait to be sent. */
export const sortQueue = (writes: readonly QueuedWrite[]) => {
  const waiting: QueuedWrite[] = [];
  const stuck: QueuedWrite[] = [];
  for (const write of writes) {
    const isStuck =
      write.refusal || write.needsSignIn || stuck.some((earlier) => dependsOn(write, earlier));
    (isStuck ? stuck : waiting).push(write);
  }
  return { waiting, stuck };
};
