import { useRef, useState } from "react";
import { fieldError } from "../../../rules/fields";
import { queueMessage } from "../../stores/outbox";
import { pickPhoto, takePhoto } from "../../utils/photos";

const PHOTO_SIDE = 1280;
const NO_ROOM = "This device has no room to keep the message. Free some space and try again.";

/** What is being written. It is cleared only once the outbox has stored it. */
export default function useDraft() {
  const [text, setText] = useState("");
  const [photoUri, setPhotoUri] = useState(null);
  const [problem, setProblem] = useState(null);
  const storing = useRef(false);
  const tooLong = fieldError("chatBody", text);
  const sendable = Boolean(text.trim() || photoUri) && !tooLong;

  async function attach(choose) {
    setProblem(null);
    try {
      setPhotoUri((await choose(PHOTO_SIDE)) ?? photoUri);
    } catch (error) {
      setProblem(error.message);
    }
  }

  async function send() {
    if (!sendable || storing.current) return;
    storing.current = true;
    setProblem(null);
    try {
      await queueMessage({ body: text.trim(), photoUri });
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
      setPhotoUri(null);
    } catch {
      setProblem(NO_ROOM);
    }
    storing.current = false;
  }

  return {
    text,
    photoUri,
    problem: tooLong ?? problem,
    sendable,
    setText,
    takePhoto: () => attach(takePhoto),
    pickPhoto: () => attach(pickPhoto),
    removePhoto: () => setPhotoUri(null),
    send,
  };
}
