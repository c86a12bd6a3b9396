import { File, Paths } from "expo-file-system";

// Only the name is stored, since iOS moves the app's folder with every update.
const fileOf = (name) => new File(Paths.document, name);

/** Copies a photo out of the cache, which the system may empty. Answers what to store for it. */
export async function keepPhoto(uri, id) {
  const name = `chat-${id}.jpg`;
  await new File(uri).copy(fileOf(name));
  return name;
}

export const keptPhotoUri = (name) => fileOf(name).uri;

export function dropPhoto(name) {
  const file = fileOf(name);
  if (file.exists) file.delete();
}
