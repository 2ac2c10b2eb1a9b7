// Each account has a database of its own, so this table holds one row.

export const writeUser = (database, user) =>
  database.run(
    `INSERT INTO users (id, authSubject, email, displayName, timezone, createdAt)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET authSubject = excluded.authSubject
     WHERE authSubject <> excluded.authSubject`,
    [user.id, user.authSubject, user.email, user.displayName, user.timezone, user.createdAt],
  );

export async function readUser(database) {
  const user = await database.first("SELECT * FROM users");
  return { ...user, daysOff: JSON.parse(user.daysOff) };
}

/** Changes the fields that are given and keeps the rest. */
export const updateUser = (database, changes) =>
  database.run(
    `UPDATE users SET
       timezone = coalesce(?1 ->> 'timezone', timezone),
       daysOff = coalesce(?1 ->> 'daysOff', daysOff),
       weightUnit = coalesce(?1 ->> 'weightUnit', weightUnit),
       disclaimerAcceptedAt = coalesce(?1 ->> 'disclaimerAcceptedAt', disclaimerAcceptedAt),
       onboardedAt = coalesce(?1 ->> 'onboardedAt', onboardedAt)`,
    [JSON.stringify(changes)],
  );
