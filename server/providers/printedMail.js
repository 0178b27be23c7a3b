/** A mail provider that sends nothing: it hands each message to `print`. */
export const createPrintedMail = (print) => ({
  sendSignInCode: async ({ email, code }) => print(`Sign-in code for ${email}: ${code}`),
});
