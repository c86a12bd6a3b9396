import useRecord from "./useRecord.js";

export default function useSettings() {
  return useRecord("/settings", { refetchInterval: ({ state }) => !state.data && 4000 }).data;
}
