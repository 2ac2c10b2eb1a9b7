import library from "@daykeel/evidence";
import { assert, property, string } from "fast-check";
import { pickEvidence, tagsOf } from "../../src/rules/evidence";
import { TOPICS } from "../../src/rules/topics";

const NO_FIGURES = { leastSteady: null, socialJetlagHours: null };
const WEAK_MEALS = { leastSteady: "meals", socialJetlagHours: 0.4 };

const tagsPicked = (question, figures) => pickEvidence(question, figures).map(({ tags }) => tags);

test("every tag of the library has word lists", () => {
  expect(new Set(Object.keys(TOPICS))).toEqual(new Set(library.flatMap(({ tags }) => tags)));
});

test("every listed phrase is spelt so that it can match", () => {
  const lists = Object.values(TOPICS).flatMap((topic) => Object.values(topic).flat());
  const phrases = lists.flatMap((list) => list.split(",")).map((phrase) => phrase.trim());
  expect(phrases.filter((phrase) => !/^[a-z\d*]+( [a-z\d*]+)*$/.test(phrase))).toEqual([]);
});

test.each([
  ["Is an EXPRESSO at four ok?", "caffeine"],
  ["too much booze lately", "alcohol"],
  ["I can’t sleep", "sleep-problems"],
  ["we eat at 10:30 p.m.", "late-eating"],
  ["i sleep 5hrs", "sleep-duration"],
  ["up 4kg this year", "weight"],
  ["Does 16:8 work?", "time-restricted-eating"],
  ["What is social jet-lag?", "social-jetlag"],
  ["jet lag after my flight", "travel-jet-lag"],
])("%j is first of all about %s", (question, tag) => {
  expect(tagsOf(question)[0]).toBe(tag);
});

test("a listed word inside another word names no topic", () => {
  expect(tagsOf("My team began in Naples")).toEqual([]);
});

test("papers on the question come before those on the user's figures", () => {
  const [first, second, third] = tagsPicked("Is coffee bad?", WEAK_MEALS);
  expect([first, second, third]).toEqual([["caffeine"], ["caffeine"], ["meal-timing"]]);
});

test("a paper that spans two of the question's topics leads", () => {
  expect(tagsPicked("Does wine lower my HRV?", NO_FIGURES)[0]).toEqual(["alcohol", "hrv"]);
});

test("a topic with many papers leaves room for the question's other topic", () => {
  expect(tagsPicked("Diet, weight and naps", NO_FIGURES).flat()).toContain("naps");
});

test("a vague question gets papers on the least steady rhythm", () => {
  expect(tagsPicked("Why is my score low?", WEAK_MEALS)[0]).toEqual(["meal-timing"]);
});

test("an hour of social jetlag adds papers on it", () => {
  const tagsAt = (socialJetlagHours) => tagsPicked("Help", { ...WEAK_MEALS, socialJetlagHours });
  expect(tagsAt(0.9).flat()).not.toContain("social-jetlag");
  expect(tagsAt(1).flat()).toContain("social-jetlag");
});

test("any text from an empty account gets one to five papers", () => {
  assert(
    property(string({ unit: "binary" }), (question) => {
      expect([1, 2, 3, 4, 5]).toContain(pickEvidence(question, NO_FIGURES).length);
    }),
    { seed: 20270318 },
  );
});

test("a question on many topics gets five different papers", () => {
  const papers = pickEvidence("Wine, stress, HRV, naps and night shifts", WEAK_MEALS);
  expect(papers).toHaveLength(5);
  expect(new Set(papers).size).toBe(5);
});
