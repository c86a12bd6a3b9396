import EmptyState from "../components/EmptyState";
import LightHeader from "../components/LightHeader";
import PageHeader from "../components/PageHeader";
import Screen from "../components/Screen";
import { goTo } from "../routing/navigate";

/** What a guest sees in place of a screen that needs an account. */
export default function SignInGate({ route: { title, tab, account } }) {
  const Header = tab ? LightHeader : PageHeader;
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon={tab?.[0] ?? "lock-closed-outline"}
        title="Sign in to continue"
        message={account}
        action={{ label: "Sign in or sign up", onPress: () => goTo("SignIn") }}
      />
    </Screen>
  );
}
