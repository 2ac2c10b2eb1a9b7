import library from "@daykeel/evidence";
import { TOPICS } from "./topics";

const MOST_PAPERS = 5;
const MOST_QUESTION_TAGS = 3;
const POINTS = { pair: 4, word: 3, hint: 1 };
const NOTABLE_JETLAG_HOURS = 1;

const RHYTHM_TAGS = {
  sleep: "sleep-regularity",
  meals: "meal-timing",
  activity: "daily-activity",
  hrv: "hrv",
};

export const findPaper = (id) => library.find((paper) => paper.id === id);

/** "Can't sleep till 2:30 a.m., 5hrs!" → "cant sleep till 2am 5 hours" */
const toListSpelling = (question) =>
  question
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/(\d)(?:[:.]\d\d)? ?([ap])\.?m\b/g, "$1$2m")
    .replace(/(\d)[ -]?(?:h|hrs?|hours?)\b/g, "$1 hours")
    .replace(/(\d)(kg|lb|ms|min)/g, "$1 $2")
    .replace(/[^a-z\d]+/g, " ");

function countPhrases(list, text) {
  const phrases = list.split(",").map((phrase) => phrase.trim().replaceAll("*", "\\w*"));
  return new Set(text.match(new RegExp(`\\b(?:${phrases.join("|")})\\b`, "g"))).size;
}

function pointsFor({ words, pair, hints }, text) {
  const hasPair = pair?.every((list) => countPhrases(list, text) > 0);
  return (
    (hasPair ? POINTS.pair : 0) +
    POINTS.word * countPhrases(words, text) +
    POINTS.hint * countPhrases(hints, text)
  );
}

/** The topics that a question speaks of, the likeliest first. */
export function tagsOf(question) {
  const text = toListSpelling(question);
  return Object.entries(TOPICS)
    .map(([tag, topic]) => ({ tag, points: pointsFor(topic, text) }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points)
    .map(({ tag }) => tag);
}

function tagsOfFigures({ leastSteady, socialJetlagHours }) {
  const rhythmTag = RHYTHM_TAGS[leastSteady ?? "sleep"];
  return socialJetlagHours >= NOTABLE_JETLAG_HOURS ? [rhythmTag, "social-jetlag"] : [rhythmTag];
}

/** A paper leads if it spans more of the wanted tags, and then if `tag` is its main one. */
function rankPapers(tag, wantedTags) {
  const span = (paper) => paper.tags.filter((own) => wantedTags.includes(own)).length;
  return library
    .filter((paper) => paper.tags.includes(tag))
    .sort((a, b) => span(b) - span(a) || a.tags.indexOf(tag) - b.tags.indexOf(tag));
}

/** The tags take turns, so that a topic with many papers does not crowd out the others. */
const papersOn = (tags) =>
  tags
    .flatMap((tag) => rankPapers(tag, tags).map((paper, rank) => ({ paper, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ paper }) => paper);

/**
 * Up to five papers: on the question first, then on the user's `{ leastSteady, socialJetlagHours }`.
 * Sleep stands in for an unknown rhythm, so there are always some.
 */
export function pickEvidence(question, figures) {
  const papers = new Set([
    ...papersOn(tagsOf(question).slice(0, MOST_QUESTION_TAGS)),
    ...papersOn(tagsOfFigures(figures)),
  ]);
  return [...papers].slice(0, MOST_PAPERS);
}
