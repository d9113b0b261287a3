/** A fault that the operator can mend, so it is printed without a stack. */
export class StartupError extends Error {}
