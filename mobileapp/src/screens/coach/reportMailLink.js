/** A draft for the user's own mail app. It quotes the reply and leaves out what the user asked. */
export function reportMailLink(reply, { supportEmail, version }) {
  const body = [
    "What is wrong with this reply?\n\n",
    `The reply:\n${reply.text}`,
    ...reply.citations.map(({ title, year }) => `Cited: ${title} (${year})`),
    `Daykeel ${version}, ${reply.createdAt}`,
  ].join("\n\n");
  const subject = encodeURIComponent("Report of a coach reply");
  // A mail link's line breaks are CRLF (RFC 6068).
  const encodedBody = encodeURIComponent(body.replaceAll("\n", "\r\n"));
  return `mailto:${supportEmail}?subject=${subject}&body=${encodedBody}`;
}
