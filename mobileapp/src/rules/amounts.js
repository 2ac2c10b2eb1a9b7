// Step counts and weights, as people type and read them.
import { toPlainDigits } from "./digits";

const KILOGRAMS_IN = { kg: 1, lb: 0.45359237 };
const TYPED_UNITS = { kg: /kgs?/i, lb: /lbs?/i };

export const WEIGHT_RANGES = { kg: { from: 20, to: 400 }, lb: { from: 44, to: 880 } };

// A fast runner takes about 12,000.
export const MOST_STEPS_AN_HOUR = 20_000;

/** Reads "1200", "1 200", "1,200" or "1.200". Gives null for what cannot be an hour's steps. */
export function readStepCount(text) {
  const digits = toPlainDigits(text)
    .trim()
    .replace(/^(\d+)[\s,.'’](\d{3})$/, "$1$2");
  return /^\d+$/.test(digits) && Number(digits) <= MOST_STEPS_AN_HOUR ? Number(digits) : null;
}

/** Reads "72.5", "72,5 kg" or "160 lbs" in `unit`. Gives kilograms, or null for no weight. */
export function readKilograms(text, unit) {
  const number = toPlainDigits(text).replace(TYPED_UNITS[unit], "").replace(",", ".").trim();
  const amount = /^\d+\.?\d*$/.test(number) ? Number(number) : NaN;
  const { from, to } = WEIGHT_RANGES[unit];
  return amount >= from && amount <= to ? amount * KILOGRAMS_IN[unit] : null;
}

/** "1,200" */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const formatSteps = (count) => `${formatCount(count)} ${count === 1 ? "step" : "steps"}`;

/** "72.5", without the unit. */
export const weightIn = (unit, kilograms) => (kilograms / KILOGRAMS_IN[unit]).toFixed(1);
