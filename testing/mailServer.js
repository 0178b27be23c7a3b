import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'mailer', password: 'p@ss/word' };

/** An SMTP server on loopback that keeps its `messages`. While `isDown`, it turns every caller away. */
export const openMailServer = async (t) => {
  const mailbox = { messages: [], isDown: false };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) => done(mailbox.isDown ? new Error('Closed for repairs') : undefined),
    onAuth: ({ username, password }, session, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('nobody') ? new Error(`No mailbox for ${address}`) : undefined),
    onData: async (stream, { envelope }, done) => {
      mailbox.messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  mailbox.stop = () => new Promise((resolve) => server.close(resolve));
  t.after(mailbox.stop);
  mailbox.url = `smtp://${LOGIN.username}:${encodeURIComponent(LOGIN.password)}@127.0.0.1:${listener.address().port}`;
  mailbox.lastCode = () => /code is (\d{6})/.exec(mailbox.messages.at(-1).raw)[1];
  return mailbox;
};
