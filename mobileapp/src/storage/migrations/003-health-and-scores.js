export default `
  -- A heart sample needs only its instant, so "at" is always in UTC and sorts as text.
  -- Its measure is bpm for heart rate. For HRV it is SDNN or RMSSD, which no score may mix.
  CREATE TABLE heartSamples (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('hr', 'hrv')),
    measure TEXT NOT NULL,
    value REAL NOT NULL,
    at TEXT NOT NULL,
    source TEXT NOT NULL,
    externalId TEXT NOT NULL UNIQUE
  ) STRICT;
  CREATE INDEX heartSamplesByTime ON heartSamples (measure, at, value);

  -- A day whose steps came as one day-long record is one bucket at noon, marked isDayLong.
  CREATE TABLE stepBuckets (
    id TEXT PRIMARY KEY,
    hourStart TEXT NOT NULL,
    count INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('health', 'manual')),
    isDayLong INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX stepBucketsByHour ON stepBuckets (hourStart);

  CREATE TABLE weightEntries (
    id TEXT PRIMARY KEY,
    kg REAL NOT NULL,
    at TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('health', 'manual')),
    externalId TEXT UNIQUE
  ) STRICT;
  CREATE INDEX weightEntriesByTime ON weightEntries (at);

  CREATE TABLE dailyScores (
    date TEXT PRIMARY KEY,
    sleep INTEGER,
    meals INTEGER,
    activity INTEGER,
    hrv INTEGER,
    total INTEGER,
    computedAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;
