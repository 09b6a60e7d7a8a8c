/** Deletes stored photos and signatures that nothing names. A failure only leaves a file behind. */
import type {FileStore} from '../device/FileStore';
import type {SyncEnvironment} from './environment';
import type {Queue} from './outbox/PendingChange';
import {QUEUE_PREFIX} from './storageKeys';

export function listQueuedFileNames(queue: Queue): string[] {
  return queue.flatMap(change => change.fileName ?? []);
}

/** Removes those of `fileNames` that `listUsedNames` lacks. Never rejects. */
export async function removeUnusedFiles(
  files: FileStore,
  fileNames: string[],
  listUsedNames: () => Promise<string[]>,
): Promise<void> {
  if (fileNames.length > 0) {
    const usedNames = await listUsedNames().catch(() => fileNames);
    const unusedNames = fileNames.filter(name => !usedNames.includes(name));
    await Promise.allSettled(unusedNames.map(name => files.remove(name)));
  }
}

/**
 * Removes the files that no operator's queue names, such as a photo taken just
 * before a kill. It searches the stored text, so an unreadable entry keeps its
 * file too. Call it at start, before a screen can hold a file that it has not saved.
 */
export async function removeOrphanedFiles({files, storage}: SyncEnvironment) {
  const fileNames = await files.list().catch(() => []);
  await removeUnusedFiles(files, fileNames, async () => {
    const keys = await storage.getAllKeys();
    const queueKeys = keys.filter(key => key.startsWith(QUEUE_PREFIX));
    const queueText = Object.values(await storage.getMany(queueKeys)).join();
    return fileNames.filter(name => queueText.includes(name));
  });
}
