import { fleetFieldError, MAX_CAR_PHOTOS } from "../../../../rules/fleet.js";

const BETWEEN_PHOTOS = /[,;]?[\s|]+|[,;](?=https?:|\/)/;

/** The usable addresses in a row's photo cells, and `warnings` about the rest. */
export function readPhotos(texts) {
  const listed = new Set(texts.flatMap((text) => text.split(BETWEEN_PHOTOS)).filter(Boolean));
  const usable = [...listed].filter((photo) => !fleetFieldError("photo", photo));
  const warnings = [];
  if (usable.length < listed.size) {
    warnings.push(
      `Left out ${listed.size - usable.length} of ${listed.size} photos. A photo's address starts with https://.`,
    );
  }
  if (usable.length > MAX_CAR_PHOTOS) {
    warnings.push(`Kept the first ${MAX_CAR_PHOTOS} of ${usable.length} photos.`);
  }
  return { photos: usable.slice(0, MAX_CAR_PHOTOS), warnings };
}
