/** A fault that whoever runs the server can put right. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
