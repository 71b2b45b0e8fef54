/** Something on the developer's machine that they must put right. The message says how. */
export class SetupProblem extends Error {
  constructor(...lines: string[]) {
    super(lines.join('\n'));
    // Test runners print the stack, which would bury the fix.
    this.stack = this.message;
  }
}

export const exitWith = (error: unknown) => {
  console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
  process.exit(1);
};
