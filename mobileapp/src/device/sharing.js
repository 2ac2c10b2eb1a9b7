import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import deleteIfThere from "./deleteIfThere";

// A file stays here after it is shared, because on Android the other app may read it later.
const exportsFolder = () => new Directory(Paths.cache, "exports");

export default {
  async createFile(name) {
    const file = new File(exportsFolder(), name);
    file.create({ intermediates: true });
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType: "application/json" }),
    };
  },

  removeAll: async () => deleteIfThere(exportsFolder()),
};
