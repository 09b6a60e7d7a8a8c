/** A command line whose arguments were checked by `command`. */
export type Command = string & {readonly brand: 'Command'};

const SAFE_ARGUMENT = /^[A-Za-z0-9][\w./-]{0,63}$/;

function formatArgument(argument: string | number): string {
  const isSafe =
    typeof argument === 'number'
      ? Number.isSafeInteger(argument) && argument >= 0
      : SAFE_ARGUMENT.test(argument);
  if (!isSafe) {
    throw new RangeError(
      `OLT command argument ${JSON.stringify(argument)} is not a single token`,
    );
  }
  return String(argument);
}

/**
 * Template tag, and the only way to build a `Command`. Each argument must be
 * one token, so no value can add a parameter or a second command.
 */
export function command(
  literals: TemplateStringsArray,
  ...commandArguments: (string | number)[]
): Command {
  return String.raw(
    literals,
    ...commandArguments.map(formatArgument),
  ) as Command;
}
