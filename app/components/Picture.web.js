const FILL = { position: "absolute", width: "100%", height: "100%" };

// Lazy, or the photos far down a page would take the bandwidth that its first screen needs.
export default function Picture({ source, alt = "", fit = "cover", onError }) {
  return (
    <img
      loading="lazy"
      src={source.uri ?? source}
      alt={alt}
      draggable={false}
      onError={onError}
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
