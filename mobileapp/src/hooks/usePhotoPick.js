import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDevice } from "../context/DeviceContext";
import { MOST_PHOTOS } from "../rules/importRows";
import useConfirm from "./useConfirm";

const PICK_FAILED = {
  title: "Couldn't open those photos",
  message:
    "A photo kept in the cloud needs a connection, and each needs some free space on this phone. Nothing was imported.",
  action: "Try again",
};

/** Two ways into the import: `pick` opens the picker, and `resume` takes up an interrupted pick. */
export default function usePhotoPick() {
  const device = useDevice();
  const { photos } = device;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isPicking, setIsPicking] = useState(false);

  const openPicker = () => photos.pick(MOST_PHOTOS);

  async function importFrom(getPhotos) {
    setIsPicking(true);
    const picked = await getPhotos().catch((error) => {
      device.reportError(error);
      return null;
    });
    setIsPicking(false);

    if (picked === null) {
      // The picker has copied the photos that came before the one that failed.
      await photos.discardAllCopies();
      if (await confirm(PICK_FAILED)) await importFrom(openPicker);
    } else if (picked.length > 0) {
      navigation.navigate("Import", { photos: picked });
    }
  }

  return {
    isPicking,
    pick: () => importFrom(openPicker),
    resume: () => importFrom(photos.takeInterruptedPick),
  };
}
