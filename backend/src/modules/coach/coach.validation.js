import { z } from "zod";
import { withReferral } from "./coach.referral.js";

const MAX_QUESTION_LENGTH = 1000;
// In UTF-16 units, which take up to 3 bytes in any script. Ten replies come back as history, and
// with the question and the scores they must fit a body of 64 KB.
export const MAX_ANSWER_LENGTH = 1600;
const MAX_REPLY_LENGTH = withReferral("").length + MAX_ANSWER_LENGTH;

// Control characters and halves of emoji show nothing, and take 6 bytes each in JSON.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

const score = z.int().min(0).max(100).nullable();

const dailyScore = z.object({
  date: z.iso.date(),
  sleep: score,
  meals: score,
  activity: score,
  hrv: score,
  total: score,
});

const earlierMessage = z.object({
  role: z.enum(["user", "coach"]),
  text: z.string().max(MAX_REPLY_LENGTH),
});

export const messageBody = z.object({
  text: z.string().trim().min(1, "Write a message").max(MAX_QUESTION_LENGTH),
  scores: z.array(dailyScore).max(14),
  chronotype: z.enum(["Morning", "Intermediate", "Evening"]).nullable(),
  socialJetlagHours: z.number().min(0).max(24).nullable(),
  history: z.array(earlierMessage).max(10),
  evidence: z.array(z.object({ id: z.string() })).max(5),
});

export const modelAnswer = z.object({
  text: z
    .string()
    .overwrite((text) => text.replace(UNPRINTABLE, ""))
    .trim()
    .min(1)
    // zod's own max() counts code points.
    .refine((text) => text.length <= MAX_ANSWER_LENGTH),
  citationIds: z.array(z.string()),
  suggestsDiagnosis: z.boolean(),
});
