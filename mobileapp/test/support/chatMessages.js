import { insertQuestion, insertReply, writeMessageStatus } from "../../src/storage/chatMessages";

/** Fills an empty thread with "Question 1", "Reply 1", "Question 2" and so on. */
export const storeTurns = ({ database, device }, count) =>
  database.transaction(async (transaction) => {
    const createdAt = "2027-01-01T09:00:00+00:00";
    for (let turn = 1; turn <= count; turn += 1) {
      const question = { id: device.newId(), text: `Question ${turn}`, createdAt };
      const reply = { id: device.newId(), text: `Reply ${turn}`, createdAt };
      await insertQuestion(transaction, question);
      await writeMessageStatus(transaction, question.id, "sent");
      await insertReply(transaction, { ...reply, turn, citations: ["windred-2024"] });
    }
  });
