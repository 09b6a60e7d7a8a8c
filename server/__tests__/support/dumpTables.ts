import {queryOnce} from '../../../dev/server/databases';

/** The content of every table as text, for checking that a secret is in none. */
export async function dumpTables(databaseUrl: string): Promise<string> {
  const [{xml}] = await queryOnce(
    databaseUrl,
    "select schema_to_xml('public', false, false, '') as xml",
  );
  return xml;
}
