/** Something to put right on the developer's machine. Its message is one sentence saying how. */
export class SetupError extends Error {
  constructor(sentence: string) {
    super(sentence);
    // Test runners print the stack, which would bury the sentence.
    this.stack = sentence;
  }
}
