import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import LastUpdated from "../../components/LastUpdated";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useDetailsForm } from "../../hooks/accounts/forms";
import { useMe } from "../../hooks/accounts/me";
import useLeaveGuard from "../../hooks/useLeaveGuard";

const HEADER = <PageHeader title="Personal details" />;

function DetailsForm({ query }) {
  const user = query.data;
  const { control, submit, busy, error, unsaved, saved } = useDetailsForm(user);
  useLeaveGuard(unsaved, { title: "Leave without saving?", message: "Your changes will be lost." });
  return (
    <Screen
      header={HEADER}
      submit={
        <>
          <ErrorNotice error={error} />
          {saved && (
            <Notice tone="live" icon="checkmark-circle" message="Your details are saved." />
          )}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <LastUpdated query={query} />
      <FormField control={control} name="name" label="Name" onSubmitEditing={submit} />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        hint="We call this number about a delivery or roadside help."
        onSubmitEditing={submit}
      />
      <ListRow icon="mail-outline" title={user.email} subtitle="You sign in with this email." />
    </Screen>
  );
}

export default function ProfileDetailsScreen() {
  const query = useMe();
  if (query.data) return <DetailsForm query={query} />;
  return (
    <Screen header={HEADER}>
      <QueryState query={query} />
    </Screen>
  );
}
