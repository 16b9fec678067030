/** Runs a command-line entry point. A failure prints its message alone and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  });
}
