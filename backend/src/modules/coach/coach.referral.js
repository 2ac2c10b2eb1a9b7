import { ABBREVIATIONS, CONDITIONS, EVERYDAY_LOOKALIKES } from "./coach.conditions.js";

export const REFERRAL_LINE =
  "I can't diagnose medical conditions. Please talk to a doctor about any symptom that worries you.";

const anyWholeWord = (patterns, flags) => new RegExp(`\\b(?:${patterns.join("|")})\\b`, flags);

const condition = anyWholeWord(CONDITIONS, "i");
const abbreviation = anyWholeWord(ABBREVIATIONS);
const lookalikes = anyWholeWord(EVERYDAY_LOOKALIKES, "gi");

/** Drops accents, hyphens and emphasis marks, so that a pattern needs only one spelling. */
const toPlainWords = (text) =>
  text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/[\s\p{Pd}_*]+/gu, " ");

/** Whether the text names a medical condition. It errs towards yes, which does no harm. */
export function suggestsDiagnosis(text) {
  const words = toPlainWords(text).replace(lookalikes, "");
  return condition.test(words) || abbreviation.test(words);
}

export const withReferral = (text) => `${REFERRAL_LINE}\n\n${text}`;
