import { useNavigate } from "react-router";
import CarForm from "../components/fleet/CarForm.jsx";
import Page from "../components/Page.jsx";

export default function NewCarPage() {
  const navigate = useNavigate();
  return (
    <Page title="Add a car" note="It is listed at once if its market is live.">
      <CarForm onDone={({ id }) => navigate(`/cars/${id}`, { replace: true })} />
    </Page>
  );
}
