export default `
  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    takenAt TEXT NOT NULL,
    label TEXT,
    note TEXT,
    photoName TEXT,
    photoHash TEXT UNIQUE,
    timeSource TEXT NOT NULL CHECK (timeSource IN ('exif', 'manual')),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX mealsByTakenAt ON meals (takenAt);
`;
