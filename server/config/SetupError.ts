/** A fault in the installation. Commands print its message without a stack trace. */
export class SetupError extends Error {}
