/** One login's command line on a simulated OLT. */
export interface SimulatedCli {
  banner: string;
  /** Follows the banner. Any answer but `yes` ends the session. */
  bannerQuestion?: string;
  pagerPrompt: string;
  /** The control characters that erase `pagerPrompt`. */
  pagerEraser: string;
  sessionLimitMessage: string;
  getPrompt(): string;
  /** Returns what the OLT asks before it runs `commandLine`, if anything. */
  findQuestion(commandLine: string): string | null;
  executeCommand(commandLine: string, answer: string | null): string;
}

/** A command's syntax, and a handler that receives its captured groups. */
export type CommandRule = [RegExp, (...groups: string[]) => string | void];

/** Runs the first rule that matches. Returns null if none does. */
export function dispatchCommand(
  rules: CommandRule[],
  commandLine: string,
): string | null {
  for (const [pattern, handleCommand] of rules) {
    const match = pattern.exec(commandLine);
    if (match) {
      return handleCommand(...match.slice(1)) ?? '';
    }
  }
  return null;
}
