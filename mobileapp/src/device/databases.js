import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import deleteIfThere from "./deleteIfThere";

// The library's own delete leaves the side files, and after a kill those still hold records.
const FILE_ENDINGS = ["", "-wal", "-shm", "-journal"];

export default {
  open: (name) => openDatabaseAsync(name),

  async remove(name) {
    for (const ending of FILE_ENDINGS) {
      deleteIfThere(new File(`file://${defaultDatabaseDirectory}`, name + ending));
    }
  },
};
