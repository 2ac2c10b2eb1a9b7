import { openDatabaseAsync } from "expo-sqlite";

export default {
  open: (name) => openDatabaseAsync(name),
};
