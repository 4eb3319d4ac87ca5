/** Something that the operator can mend. The console prints its message alone, with no stack. */
export class OperatorError extends Error {}
