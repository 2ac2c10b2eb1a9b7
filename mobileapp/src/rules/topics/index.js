import bodyAndMind from "./bodyAndMind";
import bodyClock from "./bodyClock";
import foodAndDrink from "./foodAndDrink";
import sleep from "./sleep";

/**
 * How people speak of each tag of the evidence library, slang and misspellings included.
 *
 * - `words` name the topic.
 * - `pair` is two lists that name it only together, such as eating and lateness.
 * - `hints` merely suggest it.
 *
 * A list is phrases between commas, in lower case and with no punctuation. A `*` stands for any
 * ending. Times are written as "10pm", and lengths as "6 hours".
 */
export const TOPICS = { ...foodAndDrink, ...sleep, ...bodyClock, ...bodyAndMind };
