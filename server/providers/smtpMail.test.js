import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodemailer from 'nodemailer';
import { SIGN_IN } from '#rules/limits.js';
import { openMailServer } from '#testing/mailServer.js';
import { statusAndCode } from '#testing/openWithJob.js';
import { openSite } from '#testing/production.js';
import { smtpOptions } from './smtpMail.js';

const email = 'kim@example.com';
const UNAVAILABLE = [503, 'mail_unavailable'];

const openSignIn = async (t) => {
  const site = await openSite(t);
  const { call } = await site.serve();
  return {
    mailbox: site.mailbox,
    askForCode: () => call('POST', '/auth/request-code', { email }),
    verify: (code) => call('POST', '/auth/verify', { email, code }),
  };
};

test('a code arrives by SMTP, from the operator’s address, and signs in', async (t) => {
  const { mailbox, askForCode, verify } = await openSignIn(t);
  await askForCode();
  assert.deepEqual(
    mailbox.messages.map(({ to }) => to),
    [[email]],
  );
  assert.match(mailbox.messages[0].raw, /^From: Cleaner Jobs <codes@example\.com>/m);
  assert.equal((await verify(mailbox.lastCode())).status, 200);
});

test('while mail is down, asking is a 503 that costs no allowance', async (t) => {
  const { mailbox, askForCode } = await openSignIn(t);
  mailbox.isDown = true;
  for (let ask = 0; ask <= SIGN_IN.codesPerWindow; ask += 1)
    assert.deepEqual(statusAndCode(await askForCode()), UNAVAILABLE);
  mailbox.isDown = false;
  for (let ask = 0; ask < SIGN_IN.codesPerWindow; ask += 1) assert.equal((await askForCode()).status, 200);
  assert.deepEqual(statusAndCode(await askForCode()), [429, 'too_many_codes']);
});

test('a send that finds no mail server leaves the earlier code working', async (t) => {
  const { mailbox, askForCode, verify } = await openSignIn(t);
  await askForCode();
  await mailbox.stop();
  assert.deepEqual(statusAndCode(await askForCode()), UNAVAILABLE);
  assert.equal((await verify(mailbox.lastCode())).status, 200);
});

test('a failed send buys no new guesses', async (t) => {
  const { mailbox, askForCode, verify } = await openSignIn(t);
  await askForCode();
  const wrong = mailbox.lastCode() === '000000' ? '111111' : '000000';
  for (let guess = 0; guess < SIGN_IN.triesPerCode; guess += 1) await verify(wrong);
  mailbox.isDown = true;
  await askForCode();
  assert.deepEqual(statusAndCode(await verify(mailbox.lastCode())), [400, 'code_expired']);
});

test('a mail server on another machine must offer TLS', async (t) => {
  const mailbox = await openMailServer(t);
  const asIfRemote = { ...smtpOptions('smtp://mail.example.com'), url: mailbox.url };
  await assert.rejects(nodemailer.createTransport(asIfRemote).verify(), { code: 'ETLS' });
});
