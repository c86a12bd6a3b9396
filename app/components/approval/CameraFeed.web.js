// On the web expo-camera asks for no resolution, so browsers give it 640 by 480: too coarse for a
// license's barcode. It also fetches its decoder from a CDN.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { drawFrame, scanFrames } from "./videoFrames.web";

const WANTED = {
  video: { facingMode: "environment", width: 1920, height: 1080, resizeMode: "none" },
};
const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

// Async, so that a page served without HTTPS, which has no `mediaDevices`, rejects as well.
const openCamera = async () => navigator.mediaDevices.getUserMedia(WANTED);

export default function CameraFeed({ ref, torch, onBarcode, onStatus }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const hasTorch = Boolean(track?.getCapabilities?.().torch);
  const scanning = Boolean(track && onBarcode);
  const handleBarcode = useEffectEvent((text) => onBarcode?.(text));

  useEffect(() => {
    const element = video.current;
    const opening = openCamera().then(
      (stream) => {
        element.srcObject = stream;
        const [opened] = stream.getVideoTracks();
        opened.onended = () => onStatus({ problem: "unavailable" });
        setTrack(opened);
        return opened;
      },
      ({ name }) => onStatus({ problem: name === "NotAllowedError" ? "denied" : "unavailable" }),
    );
    return () => opening.then((opened) => opened?.stop());
  }, [onStatus]);

  useEffect(() => {
    if (hasTorch)
      track.applyConstraints({ advanced: [{ torch }] }).catch(() => onStatus({ ready: true }));
  }, [track, hasTorch, torch, onStatus]);

  useEffect(() => (scanning ? scanFrames(video.current, handleBarcode) : undefined), [scanning]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => drawFrame(video.current).toDataURL("image/jpeg", 0.95),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onStatus({ ready: true, hasTorch })}
      style={FILL}
    />
  );
}
