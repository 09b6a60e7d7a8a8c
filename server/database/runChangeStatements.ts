import {runStatement} from './runStatement';
import type {Database} from './tables';

/** An INSERT or UPDATE of `table` that returns no rows. */
export interface ChangeStatement {
  table: string;
  /** Has no `$` other than those of its parameters. */
  text: string;
  values: unknown[];
}

/** The parts of one query run in no defined order, so a query changes a table only once. */
function groupByQuery(statements: readonly ChangeStatement[]) {
  const groups: ChangeStatement[][] = [];
  for (const statement of statements) {
    const group = groups.at(-1);
    if (group?.every(({table}) => table !== statement.table)) {
      group.push(statement);
    } else {
      groups.push([statement]);
    }
  }
  return groups;
}

function joinStatements(statements: ChangeStatement[]) {
  const values: unknown[] = [];
  const parts = statements.map((statement, index) => {
    const text = statement.text.replace(
      /\$(\d+)/g,
      (_match, position) => `$${values.length + Number(position)}`,
    );
    values.push(...statement.values);
    return `change_${index} as (${text})`;
  });
  return {text: `with ${parts.join(', ')} select`, values};
}

/**
 * Runs `statements` in as few round trips as possible, as the parts of a WITH
 * query. Those of one table run in order, and foreign keys are checked when a
 * query ends, so a row may refer to one that an earlier statement inserts.
 */
export async function runChangeStatements(
  database: Database,
  statements: readonly ChangeStatement[],
): Promise<void> {
  for (const group of groupByQuery(statements)) {
    const {text, values} = joinStatements(group);
    await runStatement(database, text, values);
  }
}
