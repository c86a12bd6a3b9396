import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

/** The bills still to come if the car goes back on `returnDate`, as the server works them out. */
export default function useReturnQuote({ id, nextChargeDate }, returnDate) {
  return useServerQuery({
    key: ["return-quote", id, returnDate, nextChargeDate],
    queryFn: async () => (await api.getReturnQuote(id, returnDate)).bills,
  });
}
