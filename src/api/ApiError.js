// The request reached the wrong place or was damaged on the way, so the server never judged it.
const NEVER_JUDGED = ['no_route', 'bad_request'];

/**
 * A request that did not succeed. With a `status`, our server answered; without one it never did, and
 * the request may or may not have been carried out.
 */
export class ApiError extends Error {
  constructor({ status = null, code, message, fields, job, retryAfterMs = 0 }) {
    super(message);
    Object.assign(this, { status, code, fields, job, retryAfterMs });
  }

  get isUnanswered() {
    return this.status === null;
  }

  /** The server understood this very request and said no, so sending it again cannot help. */
  get isRefusal() {
    return [400, 404, 409, 413, 422].includes(this.status) && !NEVER_JUDGED.includes(this.code);
  }
}

export const unanswered = (message = 'No connection. Check your signal.') =>
  new ApiError({ code: 'offline', message });
