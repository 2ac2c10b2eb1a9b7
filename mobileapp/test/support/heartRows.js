/** Stores this many heart rate samples, a minute apart, with ids as long as a health store's. */
export const storeHeartRows = (account, count) =>
  account.database.run(
    `WITH RECURSIVE minutes (minute) AS (
       SELECT 1 UNION ALL SELECT minute + 1 FROM minutes WHERE minute < ?
     )
     INSERT INTO heartSamples (kind, measure, value, at, source, externalId)
     SELECT 'hr', 'bpm', 55 + minute % 40,
       strftime('%Y-%m-%dT%H:%M:%S+00:00', '2025-01-01', minute || ' minutes'),
       'health', printf('%036d', minute)
     FROM minutes`,
    [count],
  );
