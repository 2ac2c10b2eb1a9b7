export default `
  -- A reply shares the turn of its question, so it follows that question however late it comes.
  -- citations is a JSON list of ids from the evidence library.
  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    turn INTEGER NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('user', 'coach')),
    text TEXT NOT NULL,
    citations TEXT NOT NULL DEFAULT '[]',
    status TEXT NOT NULL CHECK (status IN ('sent', 'pending', 'failed')),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX chatMessagesNewestFirst ON chatMessages (turn DESC, role);
  CREATE INDEX chatMessagesPending ON chatMessages (turn) WHERE status = 'pending';
`;
