import { api } from "../../api";
import useAction from "../useAction";
import { withLinkAnswer } from "./useDriverLink";

/** `run()` has the server ask the partner now, ahead of its own next try. */
export default function useCheckLink() {
  return useAction(() => withLinkAnswer(api.checkDriverLink), {
    errorTitle: "We couldn't check your link",
  });
}
