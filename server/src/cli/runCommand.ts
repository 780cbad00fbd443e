/** Runs an entry point. On failure, prints the error's message and exits with status 1. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  });
}
