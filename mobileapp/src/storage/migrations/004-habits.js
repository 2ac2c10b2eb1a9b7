export default `
  -- days is a JSON list of weekdays, where 0 is Sunday.
  CREATE TABLE habits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    days TEXT NOT NULL,
    reminderTime TEXT,
    archived INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL
  ) STRICT;

  -- streak is the run of checks that ends on this one.
  CREATE TABLE habitChecks (
    id TEXT PRIMARY KEY,
    habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
    date TEXT NOT NULL,
    streak INTEGER NOT NULL DEFAULT 0,
    UNIQUE (habitId, date)
  ) STRICT;
  CREATE INDEX habitChecksByStreak ON habitChecks (habitId, streak);
`;
