import fc from 'fast-check';
import type {ReadScope} from '../../../domain/core/defineCollection';
import {compareRows, type ChangedRow} from '../changedRows';
import {ChangeWindow} from '../ChangeWindow';
import {createVisibilityTest} from '../snapshots';

const MAX_XID = 12;

const xidArbitrary = fc.integer({min: 1, max: MAX_XID});
const idArbitrary = fc.constantFrom(...'abcdefgh');

const rowArbitrary = fc
  .tuple(xidArbitrary, idArbitrary, fc.constantFrom('ana', 'bruno'))
  .map(([xid, id, owner]): ChangedRow => {
    const record = {id, updatedAt: '', owner};
    return {xid, id, record, json: JSON.stringify(record)};
  });

const snapshotArbitrary = fc
  .tuple(xidArbitrary, fc.uniqueArray(xidArbitrary, {maxLength: 3}))
  .map(
    ([nextXid, xids]) => `1:${nextXid}:${xids.filter(xid => xid < nextXid)}`,
  );

const rangeArbitrary = fc.record({
  from: snapshotArbitrary,
  to: snapshotArbitrary,
  after: fc.option(fc.record({xid: xidArbitrary, id: idArbitrary}), {
    nil: undefined,
  }),
});

test.each<ReadScope>(['all', {field: 'owner', values: ['ana']}])(
  'a window finds the rows that a scan finds in the scope %j',
  scope => {
    const stepArbitrary = fc.tuple(fc.array(rowArbitrary), rangeArbitrary);
    const property = fc.property(fc.array(stepArbitrary), steps => {
      const window = new ChangeWindow(0);
      const latestRows = new Map<string, ChangedRow>();
      for (const [rows, range] of steps) {
        window.mergeRows(rows);
        rows.forEach(row => latestRows.set(row.id, row));
        const expected = [...latestRows.values()]
          .filter(
            row =>
              createVisibilityTest(range.to)(row.xid) &&
              !createVisibilityTest(range.from)(row.xid) &&
              (!range.after || compareRows(row, range.after) > 0) &&
              (scope === 'all' || row.record.owner === 'ana'),
          )
          .sort(compareRows);

        expect(window.findRows(range, scope)).toMatchObject(expected);
      }
    });
    fc.assert(property, {seed: 1});
  },
);
