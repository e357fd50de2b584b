/** An invalid URL parameter. The message names the parameter and its value. */
export class ParameterError extends Error {}
