const SAMPLE_TEXT =
  "This is a sample reply, not advice drawn from your data. Pick one wake time and keep to it " +
  "for a week, days off included, and get some daylight soon after you rise.";

/** A coach model that gives one canned reply and cites the first paper it is handed. */
export function createFakeModel() {
  return {
    async answer({ papers }) {
      return {
        text: SAMPLE_TEXT,
        citationIds: papers.slice(0, 1).map((paper) => paper.id),
        suggestsDiagnosis: false,
      };
    },
  };
}
