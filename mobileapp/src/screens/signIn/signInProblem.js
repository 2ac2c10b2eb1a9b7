import { countOf } from "../../rules/format";

const FIELD_PROBLEMS = {
  email: "Enter your full email address, such as you@example.com.",
  code: "Enter the six digits from the email.",
};

function waitText(seconds) {
  if (seconds < 60) return countOf(Math.ceil(seconds), "second");
  if (seconds < 3600) return countOf(Math.ceil(seconds / 60), "minute");
  return countOf(Math.ceil(seconds / 3600), "hour");
}

/** What to tell the user when asking for a code, or signing in with one, failed. */
export function signInProblem(error) {
  if (error.kind === "limited") {
    return `Too many tries. Wait ${waitText(error.retryAfterSeconds)}, then try again.`;
  }
  return FIELD_PROBLEMS[error.field] ?? "Sign-in failed, try again";
}
