import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import sharing from "../../src/device/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

afterEach(sharing.removeAll);

async function sharePieces(...pieces) {
  const file = await sharing.createFile("export.json");
  for (const piece of pieces) await file.append(piece);
  await file.share();
  return new File(shareAsync.mock.lastCall[0]);
}

test("the shared file holds every piece in order", async () => {
  const file = await sharePieces('["café"', ',"🌞"]');
  expect(await file.text()).toBe('["café","🌞"]');
});

test("a shared file stays until the exports are removed", async () => {
  const file = await sharePieces("{}");
  expect(file.exists).toBe(true);
  await sharing.removeAll();
  expect(file.exists).toBe(false);
});

test("removing exports works when there are none", async () => {
  await expect(sharing.removeAll()).resolves.toBeUndefined();
});
