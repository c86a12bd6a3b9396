import { PixelRatio } from "react-native";
import { SERVER_ORIGIN } from "../constants/server";

export const CARD_WIDTH = 400;
const SERVED_WIDTHS = [160, 480, 960, 1600];

/** The address of a car photo, no larger than needed to show it `width` points wide. */
export function photoUrl(photo, width = CARD_WIDTH) {
  if (!photo.startsWith("/")) return photo;
  if (!photo.startsWith("/api/photos/")) return SERVER_ORIGIN + photo;
  const pixels = width * Math.min(PixelRatio.get(), 2);
  const served = SERVED_WIDTHS.find((size) => size >= pixels) ?? SERVED_WIDTHS.at(-1);
  return `${SERVER_ORIGIN}${photo}?w=${served}`;
}
