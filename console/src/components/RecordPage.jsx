import { Stack } from "@mantine/core";
import { useParams } from "react-router";
import useRecord from "../hooks/useRecord.js";
import MissingPage from "../pages/MissingPage.jsx";
import Page from "./Page.jsx";
import QueryState from "./QueryState.jsx";

/** Loads the record under `path` that the address names, and hands it to `children`. */
export default function RecordPage({ path, kind, children }) {
  const query = useRecord(`${path}/${encodeURIComponent(useParams().id)}`);
  if (query.error?.status === 404) return <MissingPage />;
  const content = <QueryState query={query}>{children}</QueryState>;
  return query.data ? <Stack>{content}</Stack> : <Page title={kind}>{content}</Page>;
}
