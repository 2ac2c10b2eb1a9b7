import { createTransport } from "nodemailer";
import { SECOND_MS } from "../../time.js";
import { CODE_LIFE_MINUTES } from "./auth.service.js";

// The phone gives up after 10 seconds, and nodemailer alone would wait up to 10 minutes.
const TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer({ smtpUrl, from, timeoutMs = TIMEOUT_MS }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your Daykeel sign-in code`,
        text: [
          `Your Daykeel sign-in code is ${code}`,
          `It works once, within ${CODE_LIFE_MINUTES} minutes.`,
          "If you did not ask for it, you can ignore this email.",
        ].join("\n\n"),
      });
    },
  };
}
