import { useNavigate } from "react-router";
import Page from "../components/Page.jsx";
import PromotionForm from "../components/promotions/PromotionForm.jsx";

export default function NewPromotionPage() {
  const navigate = useNavigate();
  return (
    <Page title="New promotion" note="When it ends, each car's next best price comes back.">
      <PromotionForm onDone={({ id }) => navigate(`/promotions/${id}`, { replace: true })} />
    </Page>
  );
}
