import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import deleteIfThere from "./deleteIfThere";

// Any other setting re-encodes a photo, which changes its hash and can lose its time.
const ORIGINAL_BYTES = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: "current",
};

// Where the picker and the manipulator leave their copies, inside the app's cache.
const COPY_FOLDERS = ["ImagePicker", "ImageManipulator"];

const JPEG_QUALITY = 0.8;
const JPEG_END_MARKER = "ffd9";

const folderOf = (accountId) => new Directory(Paths.document, "photos", accountId);

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

const photosIn = (result) =>
  (result?.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? "",
    size: fileSize,
  }));

/** The size is read from the decoded picture, which is upright. The picker's may be turned. */
async function renderWithin(context, longestSide) {
  const whole = await context.renderAsync();
  const { width, height } = whole;
  if (Math.max(width, height) <= longestSide) return whole;
  whole.release();
  context.resize(width > height ? { width: longestSide } : { height: longestSide });
  return context.renderAsync();
}

async function discardAllCopies() {
  for (const name of COPY_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
}

export default {
  /** `{ uri, name, size }` for a copy of each chosen photo. None if the user backs out. */
  pick: (selectionLimit) =>
    launchImageLibraryAsync({
      ...ORIGINAL_BYTES,
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      selectionLimit,
    }).then(photosIn),

  /** The photos of a pick during which Android closed the app. It gives them once. */
  takeInterruptedPick: () => getPendingResultAsync().then(photosIn),

  read: async (uri) => new File(uri).bytes(),

  hash: async (bytes) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),

  /** The URI of an upright JPEG copy with no metadata, or null if the picture cannot be decoded. */
  async shrink(uri, longestSide) {
    const context = ImageManipulator.manipulate(uri);
    const picture = await renderWithin(context, longestSide).catch(() => null);
    try {
      if (!picture) return null;
      return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      picture?.release();
      context.release();
    }
  },

  /** Moves a JPEG copy into the account's folder. */
  async keep(accountId, name, uri) {
    const copy = new File(uri);
    // On a full disk, Android's manipulator writes part of the file and still reports success.
    const ending = (await copy.bytes()).slice(-2);
    if (toHex(ending) !== JPEG_END_MARKER) throw new Error("The photo's copy is incomplete.");

    const folder = folderOf(accountId);
    folder.create({ intermediates: true, idempotent: true });
    await copy.move(new File(folder, name));
  },

  async discardCopy(uri) {
    // Android hands over a file of unknown type uncopied, as content:. That is the user's own.
    if (uri.startsWith("file:")) deleteIfThere(new File(uri));
  },

  discardAllCopies,

  uriOf: async (accountId, name) => new File(folderOf(accountId), name).uri,

  async listNames(accountId) {
    const folder = folderOf(accountId);
    // list() would make a native object for each of thousands of files.
    return folder.exists ? folder.info().files : [];
  },

  remove: async (accountId, name) => deleteIfThere(new File(folderOf(accountId), name)),

  async removeAll(accountId) {
    deleteIfThere(folderOf(accountId));
    await discardAllCopies();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
