import { ScrollView } from "react-native";
import ErrorState from "../ErrorState";

const NO_PAGE = { message: "The payment page did not arrive. Check your connection." };

export default function MissingPage({ onRetry }) {
  return (
    <ScrollView>
      <ErrorState error={NO_PAGE} onRetry={onRetry} />
    </ScrollView>
  );
}
