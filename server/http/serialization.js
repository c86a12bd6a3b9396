import fastJson from "fast-json-stringify";

/** Compiles on first use, like the validators. */
export function compileSerializer({ schema }) {
  let stringify;
  return (data) => (stringify ??= fastJson(schema))(data);
}
