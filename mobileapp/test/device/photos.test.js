// expo-file-system runs as it is, on the in-memory native module that it ships for tests.
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import photos from "../../src/device/photos";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => require("node:crypto").subtle.digest(algorithm, bytes),
}));

const JPEG = Uint8Array.of(0xff, 0xd8, 0x01, 0xff, 0xd9);
const PICK = {
  canceled: false,
  assets: [{ uri: "file:///a.jpg", fileName: "a.jpg", fileSize: 5 }],
};

function writeCopy(folder, bytes = JPEG) {
  const file = new File(Paths.cache, folder, "copy.jpg");
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

/** Makes the manipulator decode a picture of this size. `held` is what has not been released. */
function decodeAs(size, saveAsync = async () => ({ uri: "file:///small.jpg" })) {
  const held = new Set();
  function hold(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  const context = hold({
    resize: jest.fn(),
    renderAsync: async () => hold({ ...size, saveAsync }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, held };
}

afterEach(() => Promise.all(["ada", "bob"].map(photos.removeAll)));

describe("picking", () => {
  test("asks for the original bytes of up to the limit", async () => {
    launchImageLibraryAsync.mockResolvedValue(PICK);
    await photos.pick(50);
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      selectionLimit: 50,
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current",
    });
  });

  test("gives no photos when the user backs out", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pick(50)).toEqual([]);
  });

  test("gives an interrupted pick once", async () => {
    getPendingResultAsync.mockResolvedValueOnce(PICK).mockResolvedValue(null);
    expect(await photos.takeInterruptedPick()).toEqual([
      { uri: "file:///a.jpg", name: "a.jpg", size: 5 },
    ]);
    expect(await photos.takeInterruptedPick()).toEqual([]);
  });
});

test("a file's hash is its SHA-256 in hex", async () => {
  const bytes = await photos.read(writeCopy("ImagePicker", new TextEncoder().encode("abc")));
  // The first example of FIPS 180-2.
  expect(await photos.hash(bytes)).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

describe("shrinking", () => {
  const LARGE = { width: 4032, height: 3024 };

  test.each([
    ["sets only the width of a wide photo", LARGE, [[{ width: 1280 }]]],
    ["sets only the height of a tall photo", { width: 3024, height: 4032 }, [[{ height: 1280 }]]],
    ["never enlarges a small photo", { width: 800, height: 600 }, []],
  ])("%s", async (_, size, resizes) => {
    const { context } = decodeAs(size);
    await photos.shrink("file:///a.jpg", 1280);
    expect(context.resize.mock.calls).toEqual(resizes);
  });

  test("writes even a small photo anew as a JPEG, which drops its location", async () => {
    decodeAs({ width: 800, height: 600 }, async ({ format }) => ({ uri: `file:///new.${format}` }));
    expect(await photos.shrink("file:///a.png", 1280)).toBe("file:///new.jpeg");
  });

  test("releases every native picture", async () => {
    const { held } = decodeAs(LARGE);
    await photos.shrink("file:///a.jpg", 1280);
    expect(held.size).toBe(0);
  });

  test("gives null for a picture that cannot be decoded", async () => {
    const { context } = decodeAs(LARGE);
    context.renderAsync = () => Promise.reject(new Error("Could not load the image"));
    expect(await photos.shrink("file:///a.jpg", 1280)).toBeNull();
  });

  test("does not take a failed write for a broken picture", async () => {
    decodeAs(LARGE, () => Promise.reject(new Error("No space left")));
    await expect(photos.shrink("file:///a.jpg", 1280)).rejects.toThrow("No space left");
  });
});

describe("an account's folder", () => {
  const keepFor = (accountId, bytes) =>
    photos.keep(accountId, "lunch.jpg", writeCopy("ImageManipulator", bytes));

  test("gives a kept photo back by its name", async () => {
    await keepFor("ada");
    expect(await photos.read(await photos.uriOf("ada", "lunch.jpg"))).toEqual(JPEG);
  });

  test("refuses a copy that a full disk cut short", async () => {
    await expect(keepFor("ada", JPEG.slice(0, 3))).rejects.toThrow("incomplete");
  });

  test("no longer lists a removed photo", async () => {
    await keepFor("ada");
    await photos.remove("ada", "lunch.jpg");
    expect(await photos.listNames("ada")).toEqual([]);
  });

  test("is removed without another account's", async () => {
    await keepFor("ada");
    await keepFor("bob");
    await photos.removeAll("ada");
    expect(await photos.listNames("ada")).toEqual([]);
    expect(await photos.listNames("bob")).toEqual(["lunch.jpg"]);
  });
});

describe("copies", () => {
  test("can be discarded twice", async () => {
    const uri = writeCopy("ImagePicker");
    await photos.discardCopy(uri);
    await photos.discardCopy(uri);
    expect(new File(uri).exists).toBe(false);
  });

  test("never include the user's own file", async () => {
    const own = new File("content://documents/photo");
    own.create({ intermediates: true });
    await photos.discardCopy(own.uri);
    expect(own.exists).toBe(true);
  });

  test.each(["ImagePicker", "ImageManipulator"])("in %s go with all the rest", async (folder) => {
    writeCopy(folder);
    await photos.removeAll("ada");
    expect(new Directory(Paths.cache, folder).exists).toBe(false);
  });

  test("in the image caches go with all the rest", async () => {
    jest.clearAllMocks();
    await photos.removeAll("ada");
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
