import { formatDay } from "../../../rules/days";
import Notice from "../Notice";

export default function ExpiredNotice({ expiry }) {
  return (
    <Notice
      tone="failed"
      title="This is an expired license"
      message={`It was valid through ${formatDay(expiry)}. Scan a current license to continue.`}
    />
  );
}
