import {parseArgs} from 'node:util';
import type {z} from 'zod';
import {SetupError} from '../config/SetupError';

/** Runs a command's `main`, and exits with status 1 if it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

/** Parses `--name value` arguments, one for each field of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(
  schema: Schema,
  usage: string,
  args: string[] = process.argv.slice(2),
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, {type: 'string' as const}]),
  );
  let values: Record<string, unknown>;
  try {
    values = parseArgs({args, options}).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${usage}`);
  }
  const parsed = schema.safeParse(values);
  if (parsed.success) {
    return parsed.data;
  }
  const names = new Set(parsed.error.issues.map(({path}) => String(path[0])));
  const lines = [...names].map(name =>
    values[name]
      ? `--${name} has the invalid value "${values[name]}".`
      : `--${name} is required.`,
  );
  throw new SetupError([...lines, usage].join('\n'));
}
