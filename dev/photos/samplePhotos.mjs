export async function drawSamplePhotos() {
  return "";
}
