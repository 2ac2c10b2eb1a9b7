import { Asset } from "expo-asset";
import plate1 from "./plates/1.png";
import plate2 from "./plates/2.png";
import plate3 from "./plates/3.png";
import plate4 from "./plates/4.png";
import plate5 from "./plates/5.png";

/** The URIs of the demo's meal pictures, as files that the photo adapter can read. */
export async function loadPlates() {
  const assets = await Asset.loadAsync([plate1, plate2, plate3, plate4, plate5]);
  return assets.map((asset) => asset.localUri);
}
