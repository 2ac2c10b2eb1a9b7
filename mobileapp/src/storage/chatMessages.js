// Within a turn 'coach' sorts before 'user', which puts the reply ahead of its question.
const NEWEST_FIRST = "ORDER BY turn DESC, role";

export async function readNewestMessages(database, count) {
  const rows = await database.all(`SELECT * FROM chatMessages ${NEWEST_FIRST} LIMIT ?`, [count]);
  return rows.map((row) => ({ ...row, citations: JSON.parse(row.citations) }));
}

/** The last answered questions and their replies, oldest first. */
export async function readHistory(database, count) {
  const rows = await database.all(
    `SELECT role, text FROM chatMessages WHERE status = 'sent' ${NEWEST_FIRST} LIMIT ?`,
    [count],
  );
  return rows.reverse();
}

export const readOldestPending = (database) =>
  database.first(
    "SELECT id, turn, text FROM chatMessages WHERE status = 'pending' ORDER BY turn LIMIT 1",
  );

export const insertQuestion = (database, { id, text, createdAt }) =>
  database.run(
    `INSERT INTO chatMessages (id, turn, role, text, status, createdAt)
     VALUES (?, coalesce((SELECT max(turn) FROM chatMessages), 0) + 1, 'user', ?, 'pending', ?)`,
    [id, text, createdAt],
  );

export const insertReply = (database, { id, turn, text, citations, createdAt }) =>
  database.run(
    `INSERT INTO chatMessages (id, turn, role, text, citations, status, createdAt)
     VALUES (?, ?, 'coach', ?, ?, 'sent', ?)`,
    [id, turn, text, JSON.stringify(citations), createdAt],
  );

export const writeMessageStatus = (database, id, status) =>
  database.run("UPDATE chatMessages SET status = ? WHERE id = ?", [status, id]);

export const failPendingQuestions = (database) =>
  database.run("UPDATE chatMessages SET status = 'failed' WHERE status = 'pending'");
