/** A failure with a cause that the user can act on. The catalogs word it as `refusals.<code>`. */
export class Refusal extends Error {
  constructor(code, values = {}, options = undefined) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

/** A rejection handler that names what failed, and keeps the error as its cause. */
export const refuse = (code) => (cause) => Promise.reject(new Refusal(code, {}, { cause }));
