export default `
  -- photoName is not a path, because iOS moves the app's folder. photoShot tells one press of the
  -- shutter from another, whatever the file's bytes.
  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    takenAt TEXT NOT NULL,
    label TEXT,
    note TEXT,
    photoName TEXT,
    photoHash TEXT UNIQUE,
    photoShot TEXT UNIQUE,
    timeSource TEXT NOT NULL CHECK (timeSource IN ('exif', 'manual')),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX mealsByTakenAt ON meals (takenAt);
`;
