/** Runs an entry point, and reports its failure as one message with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error && error.message !== '' ? error.message : error);
    process.exit(1);
  }
}
