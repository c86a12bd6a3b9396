import { useEffect, useRef, useState } from "react";
import { parseLicenseBarcode } from "../../../rules/license-barcode";
import { api } from "../../api";
import { SERVER_ORIGIN } from "../../constants/server";
import { pickPhoto, shrinkPhoto } from "../../utils/photos";

// An agent reads the front, but the server has to tell the barcode's bars apart.
const MAX_SIDE = { front: 1400, back: 2200 };

const BUSY_PAUSE_MS = 2000;
const BUSY_TRIES = 10;

// Uneven, so that those who were turned away together do not come back together.
const pause = () =>
  new Promise((resolve) => setTimeout(resolve, BUSY_PAUSE_MS * (0.5 + Math.random())));

function seenLive(barcode) {
  const { refuse, ...fields } = parseLicenseBarcode(barcode);
  return !barcode ? {} : refuse ? { refuse } : { fields };
}

const sameCard = (read, seen) => Object.keys(read).every((name) => read[name] === seen?.[name]);

/**
 * The two photos, and what the server reads from the back. `reading` is null until there is a back,
 * then `{ busy, queued }`, `{ fields }`, `{ refuse }` with a code, or `{ error }` for no answer.
 * `photos.back.seen` is what the camera read live, which only fills in the form: the photo decides.
 * `onRead` gets each back's fields, or nothing while they are unknown.
 * Photos live in memory only, and upload while the user carries on.
 */
export function useLicensePhotos({ onRead }) {
  const [photos, setPhotos] = useState({});
  const [reading, setReading] = useState(null);
  const [photoError, setPhotoError] = useState(null);
  const uploads = useRef(new Map());
  const newestBack = useRef(null);
  useEffect(() => () => void (newestBack.current = null), []);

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
    for (let tries = 1; newestBack.current === back; tries += 1) {
      const outcome = await readOnServer(back);
      if (newestBack.current !== back) return;
      if (outcome.error?.code !== "reader_busy" || tries === BUSY_TRIES) {
        // The user may already be correcting what the camera filled in.
        if (outcome.fields && !sameCard(outcome.fields, back.seen.fields)) onRead(outcome.fields);
        setReading(outcome);
        return;
      }
      setReading({ busy: true, queued: true });
      await pause();
    }
  }

  async function add(side, pendingUri, barcode) {
    setPhotoError(null);
    try {
      const photo = { uri: await pendingUri, seen: seenLive(barcode) };
      if (!photo.uri) return;
      setPhotos((others) => ({ ...others, [side]: photo }));
      upload(photo);
      if (side !== "back") return;
      onRead(photo.seen.fields);
      read(photo);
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
      newestBack.current = null;
      setPhotos({});
      setReading(null);
    },
    readAgain: () => read(photos.back),
    uploadBoth: () => Promise.all([upload(photos.front), upload(photos.back)]),
  };
}
