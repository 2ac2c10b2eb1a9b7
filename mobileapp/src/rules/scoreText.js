import { VARIATION_LIMITS, scoreOf } from "./scores";

const MOST_DECIMALS = 6;

/** "53 min" for an SD, and "12%" for HRV's CV. */
export const formatVariation = (rhythm, variation) =>
  rhythm === "hrv" ? `${Math.round(100 * variation)}%` : `${Math.round(variation)}\u00a0min`;

/** "100 × (1 − 53 / 120)", with as many decimals as it takes to come out at the score shown. */
export function formatFormula(rhythm, variation) {
  const fewestDecimals = rhythm === "hrv" ? 2 : 0;
  const comesOut = (text) => scoreOf(rhythm, Number(text)) === scoreOf(rhythm, variation);
  let decimals = fewestDecimals;
  while (decimals < MOST_DECIMALS && !comesOut(variation.toFixed(decimals))) decimals += 1;

  const limit = VARIATION_LIMITS[rhythm];
  const formula = `100 × (1 − ${variation.toFixed(decimals)} / ${limit.toFixed(fewestDecimals)})`;
  return variation > limit ? `${formula}, and no lower than 0` : formula;
}
