export default `
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    authSubject TEXT NOT NULL UNIQUE,
    email TEXT NOT NULL,
    displayName TEXT NOT NULL,
    timezone TEXT NOT NULL,
    daysOff TEXT NOT NULL DEFAULT '[0,6]',
    weightUnit TEXT NOT NULL DEFAULT 'kg' CHECK (weightUnit IN ('kg', 'lb')),
    disclaimerAcceptedAt TEXT,
    onboardedAt TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sleepSessions (
    id TEXT PRIMARY KEY,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('health', 'manual')),
    externalId TEXT UNIQUE
  ) STRICT;
  CREATE INDEX sleepSessionsByEnd ON sleepSessions ("end");

  -- isDayOff is null where the weekly setting holds.
  CREATE TABLE dayMarks (
    date TEXT PRIMARY KEY,
    isDayOff INTEGER,
    leftOut INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;
`;
