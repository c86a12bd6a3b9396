const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

export default function Picture({ uri, alt, onError }) {
  return (
    <img
      src={uri}
      alt={alt}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={FILL}
    />
  );
}
