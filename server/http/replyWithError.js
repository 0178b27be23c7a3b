import { Refusal } from './Refusal.js';

const FRAMEWORK_REFUSALS = {
  413: ['too_large', 'That is too large to send.'],
  415: ['wrong_type', 'Send the body as JSON.'],
};

export const SERVER_FAULT = {
  code: 'server_error',
  message: 'Something went wrong on our side. Try again soon.',
};

export const replyWithError = (error, request, reply) => {
  if (error instanceof Refusal) {
    const { retryAfter, ...extra } = error.extra;
    if (retryAfter) reply.header('Retry-After', retryAfter);
    return reply.code(error.statusCode).send({ code: error.code, message: error.message, ...extra });
  }
  // A provider's error may carry a status too, but only Fastify's own say that the request was at fault.
  if (error.code?.startsWith?.('FST_') && error.statusCode < 500) {
    const [code, message] = FRAMEWORK_REFUSALS[error.statusCode] ?? [
      'bad_request',
      'The request could not be read.',
    ];
    return reply.code(error.statusCode).send({ code, message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send(SERVER_FAULT);
};
