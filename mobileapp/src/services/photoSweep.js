import { readNamesWithoutMeal } from "../storage/meals";

/** Deletes what a killed import or delete left behind. Run it only while no import is open. */
export async function sweepPhotos(account) {
  const { photos } = account.device;
  try {
    await photos.discardAllCopies();
    const names = await photos.listNames(account.id);
    for (const name of await readNamesWithoutMeal(account.database, names)) {
      await photos.remove(account.id, name);
    }
  } catch (error) {
    // The next launch tries again.
    account.reportFault(error);
  }
}
