/** A failure that the operator can fix; commands print its message on one line, with no stack trace. */
export class OperatorError extends Error {}
