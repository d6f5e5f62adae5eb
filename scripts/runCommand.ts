/** A failure that the person at the terminal can fix. It is printed as one line, with no stack. */
export class CommandError extends Error {}

/** Runs a command-line program and exits with its result, so that no open client keeps it alive. */
export function runCommand(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    },
  );
}
