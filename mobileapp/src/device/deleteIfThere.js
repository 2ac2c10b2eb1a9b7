/** expo-file-system throws when asked to delete a file or folder that does not exist. */
export default function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}
