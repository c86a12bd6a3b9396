import { roughness } from "../../../rules/roadside";
import Notice from "../Notice";

const CALL = "Calling is the fastest way to get help moving.";

function wording({ located, accuracyMeters }) {
  const rough = roughness(accuracyMeters);
  if (rough) {
    return {
      title: "We know roughly where you are",
      message: `Your roadside request places you only ${rough}. Call, or add a note that says where you are.`,
    };
  }
  return {
    title: located ? "We have your location" : "We have your request",
    message: `Your roadside request is open, and our team can see it. ${CALL}`,
  };
}

/** A subscription's open roadside request, as the server holds it. */
export default function OpenRequest({ request }) {
  if (!request) return null;
  const tone = roughness(request.accuracyMeters) ? "waiting" : "live";
  return <Notice tone={tone} icon="help-buoy" {...wording(request)} />;
}
