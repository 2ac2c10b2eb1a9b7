/** Thrown by an account's storage after sign-out, which is what stops a late sync or import. */
export default class ClosedError extends Error {
  constructor() {
    super("The account is closed.");
  }
}
