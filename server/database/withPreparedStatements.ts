import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type {Pool, PoolClient} from 'pg';

/** Bounds the memory that statements with generated SQL can take in PostgreSQL. */
const MAX_PREPARED_STATEMENTS = 500;

/** Adapts `pool` so that each connection parses a parameterized query only once. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
      namesByText.set(text, `statement-${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  function adaptClient(client: PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]) =>
      client.query({
        text,
        values,
        name: values.length > 0 ? getStatementName(text) : undefined,
      });
    return {
      // Kysely uses the other overload, for cursors, only when it is given a cursor class.
      query: query as unknown as PostgresPoolClient['query'],
      release: isBroken => client.release(isBroken),
    };
  }

  return {
    connect: async () => adaptClient(await pool.connect()),
    end: () => pool.end(),
  };
}
