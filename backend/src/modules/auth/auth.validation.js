import { domainToUnicode } from "node:url";
import { z } from "zod";

// RFC 5321, section 4.5.3.1.3, less the angle brackets.
const MAX_EMAIL_LENGTH = 254;

// Keyboards add spaces or type full-width characters, and pasted text brings invisible ones.
const tidy = (text) => text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");

// An iPhone curls an apostrophe as it is typed.
const straightenApostrophes = (text) => text.replace(/[‘’]/g, "'");

// RFC 5322, section 3.2.3. It has no character that could start another recipient or header.
const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
const LABEL = "[\\p{L}\\p{M}\\p{N}-]+";
const NAME = `${WORD}(\\.${WORD})*`;
// The last label starts with a letter, which rules out an IP address.
const DOMAIN = `(${LABEL}\\.)+\\p{L}${LABEL}`;

const address = z.email({
  pattern: new RegExp(`^${NAME}@${DOMAIN}$`, "u"),
  error: "Enter an address such as name@example.com",
});

/** xn--mller-kva.example and müller.example are one domain. An invalid one comes out empty. */
function withUnicodeDomain(text) {
  const [name, domain] = text.split("@");
  return `${name}@${domainToUnicode(domain)}`;
}

const email = z
  .string()
  .overwrite(tidy)
  .overwrite(straightenApostrophes)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(address)
  .transform(withUnicodeDomain)
  .pipe(address);

const code = z
  .string()
  .overwrite(tidy)
  .regex(/^\d{6}$/, "Enter the six digits from the email");

export const codeRequestBody = z.object({ email });
export const verifyBody = z.object({ email, code });
