import {Mutex} from 'async-mutex';
import {z} from 'zod';
import type {Outcome} from '../api/failures';
import type {Unsubscribe} from '../device/Unsubscribe';
import {toStorageFailure} from './createClosableStorage';
import type {DurableValues} from './DurableValues';

const draftSchema = z.object({
  value: z.unknown(),
  fileNames: z.array(z.string()),
});

/** `value` is undefined when the draft was cleared. */
type DraftListener = (key: string, value: unknown) => void;

/** Unfinished forms, which may own files in the `FileStore`. Calls take effect in order. */
export class Drafts {
  private readonly lock = new Mutex();
  private readonly listeners = new Set<DraftListener>();

  constructor(
    private readonly values: DurableValues,
    private readonly releaseFiles: (fileNames: string[]) => Promise<void>,
  ) {}

  /** `listener` runs when a save or a clear is requested, before it reaches the disk. */
  subscribe(listener: DraftListener): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  get<Schema extends z.ZodType>(
    key: string,
    schema: Schema,
  ): Promise<z.output<Schema> | undefined> {
    return this.lock.runExclusive(async () => {
      const draft = await this.values.get(key, draftSchema);
      return draft && schema.safeParse(draft.value).data;
    });
  }

  /** `fileNames` lists every file that the draft now needs. */
  save(key: string, value: unknown, fileNames: string[] = []) {
    this.listeners.forEach(listener => listener(key, value));
    return this.replaceDraft(key, fileNames, () =>
      this.values.set(key, {value, fileNames}),
    );
  }

  clear(key: string) {
    this.listeners.forEach(listener => listener(key, undefined));
    return this.replaceDraft(key, [], () => this.values.remove([key]));
  }

  async listFileNames(): Promise<string[]> {
    const drafts = await this.values.list('', draftSchema);
    return drafts.flatMap(draft => draft.value.fileNames);
  }

  /** Resolves once the saves requested so far have finished. */
  waitUntilIdle(): Promise<void> {
    return this.lock.runExclusive(() => undefined);
  }

  private replaceDraft(
    key: string,
    fileNames: string[],
    write: () => Promise<Outcome<void>>,
  ): Promise<Outcome<void>> {
    return this.lock
      .runExclusive(async () => {
        const previous = await this.values.get(key, draftSchema);
        const outcome = await write();
        if (outcome.ok && previous) {
          await this.releaseFiles(
            previous.fileNames.filter(name => !fileNames.includes(name)),
          );
        }
        return outcome;
      })
      .catch(toStorageFailure);
  }
}
