/** A failure with a cause that the user can act on. The catalogs word it as `refusals.<code>`. */
export class Refusal extends Error {
  constructor(code, values = {}, options = undefined) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}
