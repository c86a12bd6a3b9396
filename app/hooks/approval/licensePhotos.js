import { useRef, useState } from "react";
import { parseLicenseBarcode } from "../../../rules/license-barcode";
import { api } from "../../api";
import { SERVER_ORIGIN } from "../../constants/server";
import { pickPhoto, shrinkPhoto } from "../../utils/photos";

// An agent reads the front, but the server has to tell the barcode's bars apart.
const MAX_SIDE = { front: 1400, back: 2200 };

/**
 * The two photos, and what the back says. `reading` is null until there is a back, then
 * `{ busy }`, `{ fields }`, `{ refuse }` with a code, or `{ error }` when the server gave no answer.
 * Photos live in memory only, and upload while the user carries on.
 */
export function useLicensePhotos({ onRead }) {
  const [photos, setPhotos] = useState({});
  const [reading, setReading] = useState(null);
  const [photoError, setPhotoError] = useState(null);
  const uploads = useRef(new Map());
  const newestBack = useRef(null);

  /** Each photo goes up once. After a failure, the next call tries again. */
  function upload({ uri }) {
    if (!uploads.current.has(uri)) {
      const pending = api.uploadImage(uri).then(({ ref }) => ref);
      pending.catch(() => uploads.current.delete(uri));
      uploads.current.set(uri, pending);
    }
    return uploads.current.get(uri);
  }

  async function readOnServer(back) {
    try {
      return { fields: await api.readLicense(await upload(back)) };
    } catch (error) {
      return error.status === 422 ? { refuse: error.code } : { error };
    }
  }

  async function read(back) {
    newestBack.current = back;
    setReading({ busy: true });
    const { refuse, ...fields } = parseLicenseBarcode(back.barcode);
    const outcome = back.barcode ? (refuse ? { refuse } : { fields }) : await readOnServer(back);
    if (newestBack.current !== back) return;
    if (outcome.fields) onRead(outcome.fields);
    setReading(outcome);
  }

  async function add(side, pendingUri, barcode) {
    setPhotoError(null);
    try {
      const photo = { uri: await pendingUri, barcode };
      if (!photo.uri) return;
      setPhotos((others) => ({ ...others, [side]: photo }));
      upload(photo);
      if (side === "back") read(photo);
    } catch (error) {
      setPhotoError(error);
    }
  }

  // The query defeats a phone's image cache: each download of a sample has a new number.
  const sampleUrl = (kind, side) =>
    `${SERVER_ORIGIN}/demo/licenses/${kind}-${side}.jpg?${Date.now()}`;
  const addShot = (side, { uri, barcode }) => add(side, shrinkPhoto(uri, MAX_SIDE[side]), barcode);

  return {
    photos,
    reading,
    photoError,
    addShot,
    pick: (side) => add(side, pickPhoto(MAX_SIDE[side])),
    addSample: (kind) =>
      Promise.all(
        Object.keys(MAX_SIDE).map((side) => addShot(side, { uri: sampleUrl(kind, side) })),
      ),
    clear() {
      setPhotos({});
      setReading(null);
    },
    readAgain: () => read(photos.back),
    uploadBoth: () => Promise.all([upload(photos.front), upload(photos.back)]),
  };
}
