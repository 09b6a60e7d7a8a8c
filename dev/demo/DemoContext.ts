import {addHours} from 'date-fns/addHours';
import {fromZonedTime} from 'date-fns-tz';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {v4 as createUuid} from 'uuid';
import type {
  CollectionName,
  RecordOf,
  RecordSet,
} from '../../domain/core/collections';
import {getDateInZone} from '../../domain/core/dates';
import type {Draft} from '../../domain/core/defineWrite';

/** Collects generated records. The same seed and time give the same records. */
export class DemoContext {
  readonly records: RecordSet = {};
  private readonly generator;

  constructor(seed: number, readonly now: string, readonly timeZone: string) {
    this.generator = xoroshiro128plus(seed);
  }

  add<Name extends CollectionName>(
    collection: Name,
    fields: Omit<Draft<Name>, 'id'> & {id?: string},
  ): RecordOf<Name> {
    const record = {
      id: fields.id ?? this.createId(),
      updatedAt: this.now,
      ...fields,
    } as unknown as RecordOf<Name>;
    this.list(collection).push(record);
    return record;
  }

  list<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    const records: {[Key in Name]?: RecordOf<Key>[]} = this.records;
    return (records[collection] ??= []);
  }

  createId(): string {
    const words = Uint32Array.of(0, 0, 0, 0).map(() => this.generator.next());
    return createUuid({random: new Uint8Array(words.buffer)});
  }

  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickBoolean(truePercent: number): boolean {
    return this.pickInteger(0, 99) < truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getItemAt(items, this.pickInteger(0, items.length - 1));
  }

  pickDigits(length: number, radix = 10): string {
    return this.pickInteger(0, radix ** length - 1)
      .toString(radix)
      .padStart(length, '0');
  }

  getInstant(hoursFromNow: number): string {
    return addHours(this.now, hoursFromNow).toISOString();
  }

  /** The instant of `time` (HH:mm) in the company's zone, `daysFromNow` days on. */
  getLocalInstant(daysFromNow: number, time: string): string {
    const date = getDateInZone(
      this.getInstant(daysFromNow * 24),
      this.timeZone,
    );
    return fromZonedTime(`${date}T${time}`, this.timeZone).toISOString();
  }
}

export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `Index ${index} is outside a list of ${items.length} items`,
    );
  }
  return item;
}
