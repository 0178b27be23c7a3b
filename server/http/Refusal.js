/** A request that we understood and will not carry out. `message` is fit to show; `extra` joins the reply. */
export class Refusal extends Error {
  constructor(statusCode, code, message, extra = {}) {
    super(message);
    Object.assign(this, { statusCode, code, extra });
  }
}

export const notFound = (thing) => new Refusal(404, 'not_found', `We could not find that ${thing}.`);

export const invalidInput = (fields) => {
  const [name, message] = Object.entries(fields)[0];
  return new Refusal(400, 'invalid_input', `${name}: ${message}`, { fields });
};
