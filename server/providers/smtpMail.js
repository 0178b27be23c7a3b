import nodemailer from 'nodemailer';
import { SIGN_IN } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';

// Well inside the time that a phone waits for our reply.
const WAIT = 8 * SECOND;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** How nodemailer is to reach `url`. A code leaves this machine only encrypted. */
export const smtpOptions = (url) => ({
  url,
  requireTLS: !THIS_MACHINE.includes(new URL(url).hostname),
  dnsTimeout: WAIT,
  connectionTimeout: WAIT,
  greetingTimeout: WAIT,
  socketTimeout: WAIT,
});

export const createSmtpMail = ({ url, from }) => {
  const transport = nodemailer.createTransport(smtpOptions(url));
  return {
    verify: () => transport.verify(),
    sendSignInCode: ({ email, code }) =>
      transport.sendMail({
        from,
        // As an object, so that it is never parsed as a list of addresses.
        to: { name: '', address: email },
        subject: 'Your Cleaner Jobs sign-in code',
        text:
          `Your sign-in code is ${code}\n\n` +
          `It works once, for ${SIGN_IN.codeLife / MINUTE} minutes.\n` +
          'If you did not ask for it, ignore this email.\n',
      }),
  };
};
