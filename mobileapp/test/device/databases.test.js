import { Directory, File, Paths } from "expo-file-system";
import databases from "../../src/device/databases";

// On both phones the library gives a plain path, not a URI.
jest.mock("expo-sqlite", () => ({ defaultDatabaseDirectory: "/mock/document/SQLite" }));

test("a database is removed with its side files, and another account's stays", async () => {
  const folder = new Directory(Paths.document, "SQLite");
  folder.create();
  for (const name of ["ada", "ada-wal", "ada-shm", "ada-journal", "bo"]) {
    new File(folder, name).create();
  }
  await databases.remove("ada");
  expect(folder.list().map((file) => file.name)).toEqual(["bo"]);
});

test("removing a database that is already gone works", async () => {
  await expect(databases.remove("gone")).resolves.toBeUndefined();
});
