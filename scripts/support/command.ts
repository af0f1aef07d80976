/** Runs a command, ending with its error's message rather than a stack trace. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message, error.cause ?? '');
      process.exitCode = 1;
    });
}
