/** A fault in the developer's environment. Commands print its message without a stack trace. */
export class SetupError extends Error {}
