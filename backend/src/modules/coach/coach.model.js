import { buildAnswerSchema, buildMessages } from "./coach.prompt.js";

// Several times the 120 words that the prompt allows, so only a runaway answer is cut off.
const MAX_TOKENS = 1024;
// Low, to keep the model close to the figures and papers that it was given.
const TEMPERATURE = 0.3;

const failure = (code) => Object.assign(new Error(`The coach model failed: ${code}`), { code });

/** The coach's model, on a server that speaks the chat-completions protocol. */
export function createChatModel({ baseUrl, name, key }) {
  async function answer(question, signal) {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: "POST",
      signal,
      headers: {
        "Content-Type": "application/json",
        ...(key && { Authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        model: name,
        messages: buildMessages(question),
        max_tokens: MAX_TOKENS,
        temperature: TEMPERATURE,
        response_format: {
          type: "json_schema",
          json_schema: {
            name: "coach_answer",
            strict: true,
            schema: buildAnswerSchema(question.papers),
          },
        },
      }),
    });
    // Read whatever the status, since an unread body holds its connection open.
    const body = await response.text();
    if (!response.ok) throw failure(`HTTP ${response.status}`);

    const choice = JSON.parse(body).choices?.[0];
    if (choice?.finish_reason === "length") throw failure("answer cut off");
    if (!choice?.message?.content) throw failure("empty answer");
    return JSON.parse(choice.message.content);
  }

  return { answer };
}
