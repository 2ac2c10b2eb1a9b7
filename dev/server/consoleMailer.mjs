/** Prints each code where a real mailer would send it. */
export const consoleMailer = {
  async sendCode(email, code) {
    console.log(`\nSign-in code for ${email}: ${code}\n`);
  },
};
