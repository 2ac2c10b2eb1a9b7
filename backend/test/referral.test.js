import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { suggestsDiagnosis } from "../src/modules/coach/coach.referral.js";

describe("A reply needs the referral line when it has", () => {
  const phrases = {
    "a sleep condition": ["parasomnia", "restless legs", "night terrors", "narcoleptic attacks"],
    "a condition of the mind": ["depression", "panic attacks", "hypomania", "bulimia"],
    "a condition of the heart": ["atrial fibrillation", "high blood pressure", "an arrhythmia"],
    "a condition of the hormones": ["prediabetes", "hypothyroidism", "perimenopause"],
    "a British spelling": ["apnoea", "leukaemia", "coeliac", "a tumour", "GORD"],
    "an American spelling": ["apnea", "anemia", "celiac", "a tumor", "GERD"],
    "an abbreviation": ["OSA", "DSWPD", "ADHD", "SAD", "ME/CFS", "AFib", "N24"],
    "a medical ending": [
      "sinusitis",
      "endometriosis",
      "neuropathy",
      "fibromyalgia",
      "hypoxia",
      "dyspepsia",
      "oedema",
    ],
    "a lay name": ["a heart rhythm problem", "kidney trouble", "low blood sugar", "a virus"],
    "a condition named after someone": ["Parkinson’s", "Ménière's", "Sjögren's"],
    "a condition with hyphens": ["delayed sleep–wake phase", "non‑24", "post-traumatic stress"],
    "a condition with emphasis": ["_insomnia_", "**asthma**", "MIGRAINE"],
    "the language of diagnosis": ["something undiagnosed", "an underlying condition", "a syndrome"],
  };
  for (const [kind, examples] of Object.entries(phrases)) {
    it(kind, () => {
      const missed = examples.filter((phrase) => !suggestsDiagnosis(`This could be ${phrase}.`));
      assert.deepEqual(missed, []);
    });
  }
});

describe("A reply needs no referral line when it has only", () => {
  const replies = {
    "the app's own terms": ["You are an evening chronotype with social jetlag and steady HRV."],
    "a guess at an everyday cause": ["It sounds like late coffee is the likely cause."],
    "words spelt like abbreviations": ["Don't be sad about two pots of tea.", "It rose by 5 ms."],
    "everyday words with medical endings": ["You have my sympathy: academia runs late."],
    "everyday words that end in -oses": [
      "Daylight in small doses serves both purposes.",
      "It closes the gap.",
    ],
    "a condition's letters inside a word": ["Light has an influence, and so do fluids and aromas."],
    "conditions that are not medical": ["Keep the conditions in your bedroom cool and dark."],
  };
  for (const [kind, examples] of Object.entries(replies)) {
    it(kind, () => assert.deepEqual(examples.filter(suggestsDiagnosis), []));
  }
});
