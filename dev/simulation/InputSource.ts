import type {CollectionName, RecordOf} from '../../domain/core/collections';
import type {Actor} from '../../domain/core/permissions';
import type {RecordReader} from '../../domain/core/RecordReader';
import {compareText} from '../../domain/core/text';
import {UNSYNCED_VERSION} from '../../src/sync/outbox/PendingChange';
import {DemoContext} from '../demo/DemoContext';

/** Few candidates, so that devices keep meeting on the same records. */
const CANDIDATE_COUNT = 2;

export class NoCandidateError extends Error {}

function getRecency({updatedAt}: {updatedAt: string}): string {
  return updatedAt === UNSYNCED_VERSION ? '9999' : updatedAt;
}

/** Seeded choices among the records that one device shows. */
export class InputSource extends DemoContext {
  constructor(
    seed: number,
    now: string,
    readonly actor: Actor,
    readonly reader: RecordReader,
  ) {
    super(seed, now, 'UTC');
  }

  /** One of the most recently changed records that `isCandidate` accepts. */
  async pickRecord<Name extends CollectionName>(
    collection: Name,
    isCandidate: (record: RecordOf<Name>) => unknown = () => true,
  ): Promise<RecordOf<Name>> {
    const candidates = (await this.reader.list(collection))
      .filter(isCandidate)
      .sort(
        (left, right) =>
          compareText(getRecency(right), getRecency(left)) ||
          compareText(left.id, right.id),
      );
    if (candidates.length === 0) {
      throw new NoCandidateError(`No candidate record in ${collection}`);
    }
    return this.pickItem(candidates.slice(0, CANDIDATE_COUNT));
  }

  async pickId<Name extends CollectionName>(
    collection: Name,
    isCandidate?: (record: RecordOf<Name>) => unknown,
  ): Promise<string> {
    return (await this.pickRecord(collection, isCandidate)).id;
  }

  pickText(): string {
    return `Text ${this.pickDigits(6)}`;
  }
}
