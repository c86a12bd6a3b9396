const FILL = { position: "absolute", width: "100%", height: "100%" };

export default function Picture({ source, alt = "", fit = "cover", onError }) {
  return (
    <img
      src={source.uri ?? source}
      alt={alt}
      draggable={false}
      onError={onError}
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
