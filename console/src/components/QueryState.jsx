import { Button, Center, Loader } from "@mantine/core";
import Notice from "./Notice.jsx";

/** Shows `children(data)`, or that it is loading or failed. A failed refresh keeps the old data. */
export default function QueryState({ query, children }) {
  const { data, error, refetch } = query;
  const retry = (
    <Button variant="default" flex="none" onClick={() => refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      <Notice action={retry} tone={data ? "waiting" : "failed"}>
        {error && (data ? `This may be out of date. ${error.message}` : error.message)}
      </Notice>
      {data && children(data)}
      {!data && !error && (
        <Center py={48}>
          <Loader size="sm" />
        </Center>
      )}
    </>
  );
}
