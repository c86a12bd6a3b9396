import useLazyComponent from "../hooks/device/useLazyComponent";
import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

/** Renders the component that `load` imports, with the other props, and `fallback` until then. */
export default function Lazy({ load, fallback, ...props }) {
  const { Component, error, retry } = useLazyComponent(load, { optional: Boolean(fallback) });
  if (Component) return <Component {...props} />;
  return fallback ?? (error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />);
}
