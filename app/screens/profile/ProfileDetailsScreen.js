import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import useDetailsForm from "../../hooks/account/useDetailsForm";
import useMe from "../../hooks/account/useMe";
import useLeaveGuard from "../../hooks/useLeaveGuard";

function DetailsForm({ user }) {
  const { control, submit, busy, error, unsaved, saved } = useDetailsForm(user);
  useLeaveGuard(unsaved, { title: "Leave without saving?", message: "Your changes will be lost." });
  return (
    <>
      <FormField control={control} name="name" label="Name" onSubmitEditing={submit} />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        hint="We call this number about a delivery or roadside help."
        onSubmitEditing={submit}
      />
      <ListRow icon="mail-outline" title={user.email} subtitle="You sign in with this email." />
      <ErrorNotice error={error} />
      {saved && <Notice tone="live" icon="checkmark-circle" message="Your details are saved." />}
      <Button label="Save" busy={busy} onPress={submit} />
    </>
  );
}

export default function ProfileDetailsScreen() {
  return (
    <Screen header={<PageHeader title="Personal details" />}>
      <QueryState query={useMe()}>{(user) => <DetailsForm user={user} />}</QueryState>
    </Screen>
  );
}
