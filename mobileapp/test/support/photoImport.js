// The import's services, run without its screen.
import { readPhotos } from "../../src/services/photoReading";
import { savePhotos } from "../../src/services/photoSaving";

export function pickFiles({ device }, files) {
  device.photos.answers.push(files);
  return device.photos.pick(files.length);
}

export async function readPicked(account, picked) {
  const rows = [];
  const { signal } = new AbortController();
  await readPhotos(account, picked, { onRow: (row) => rows.push(row), signal });
  return rows;
}

export const previewFiles = async (account, files) =>
  readPicked(account, await pickFiles(account, files));

export const saveRows = (account, rows, { signal } = new AbortController()) =>
  savePhotos(
    account,
    rows.map((row) => ({ ...row, label: null, repeats: [] })),
    { onRow() {}, signal },
  );

export const importFiles = async (account, files) =>
  saveRows(account, await previewFiles(account, files));
