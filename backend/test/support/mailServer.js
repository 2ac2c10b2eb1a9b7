import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export const UNKNOWN_MAILBOX = "nobody-here@example.com";

/** A real SMTP server that keeps what it receives. */
export async function startMailServer(context) {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    onRcptTo({ address }, session, done) {
      done(address === UNKNOWN_MAILBOX ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, { envelope }, done) {
      messages.push({
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  context.after(() => smtp.close());

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    lastCodeFor: (email) =>
      messages.findLast(({ to }) => to.includes(email)).source.match(/code is (\d+)/)[1],
  };
}
