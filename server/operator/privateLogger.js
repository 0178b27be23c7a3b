// An error's message may quote what was stored or sent, so only its names, codes and places are kept.
const SAFE_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine', 'responseCode'];

const framesOf = ({ stack = '', message = '' }) => {
  const messageAt = stack.indexOf(message);
  if (messageAt < 0) return [];
  return stack.slice(messageAt + message.length).match(/(?<=^ {4}at ).+/gm) ?? [];
};

const describeError = (error) =>
  error instanceof Error
    ? {
        type: error.constructor.name,
        ...Object.fromEntries(SAFE_FIELDS.map((field) => [field, error[field]])),
        at: framesOf(error),
      }
    : { type: typeof error };

/** Options for Fastify's logger: JSON lines that name a request by its route, never by its address or content. */
export const privateLogger = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    res: ({ statusCode }) => ({ statusCode }),
    err: describeError,
  },
});
