import { colors } from "../constants/theme";

// expo-image-manipulator resamples in a JavaScript loop on the web, which holds up the page.
export async function toJpeg(uri, fit, quality) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), fit(image));
  const context = canvas.getContext("2d");
  // What is transparent would turn black.
  context.fillStyle = colors.card;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", quality);
}
