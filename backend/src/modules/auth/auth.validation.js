import { z } from "zod";

// RFC 5321, section 4.5.3.1.3, less the angle brackets.
const MAX_EMAIL_LENGTH = 254;

// Keyboards add spaces or type full-width characters, and pasted text brings invisible ones.
const tidy = (text) => text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");

const email = z
  .string()
  .overwrite(tidy)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email("Enter an address such as name@example.com"));

const code = z
  .string()
  .overwrite(tidy)
  .regex(/^\d{6}$/, "Enter the six digits from the email");

export const codeRequestBody = z.object({ email });
export const verifyBody = z.object({ email, code });
