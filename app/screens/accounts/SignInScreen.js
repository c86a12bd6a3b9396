import { useState } from "react";
import FormIntro, { FORM_WIDTH } from "../../components/accounts/FormIntro";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import SegmentedTabs from "../../components/SegmentedTabs";
import leaveSignIn from "../../hooks/accounts/leaveSignIn";
import { useSignIn } from "../../hooks/accounts/forms";
import { useSettings } from "../../hooks/settings";
import { goTo } from "../../routing/navigate";

const MODES = [
  { value: "sign-in", label: "Sign in" },
  { value: "sign-up", label: "Sign up" },
];
const REASONS = new Map([
  ["start", "You need an account to start this car. We'll bring you right back."],
  ["save", "Saved cars are kept with your account. We'll bring you right back."],
  ["waitlist", "With an account we can tell you the day we arrive."],
  ["link", "Your driver account links to your account here."],
]);

// The rules for a new password may be stricter than they were when this one was chosen.
const requirePassword = (value) => (value ? undefined : "Enter your password.");

export default function SignInScreen({ route: { params } }) {
  // Most who start a car as guests have no account yet.
  const isNew = params?.mode === "sign-up" || params?.reason === "start";
  const [mode, setMode] = useState(isNew ? "sign-up" : "sign-in");
  const signingUp = mode === "sign-up";
  const { form, control, submit, busy, error, clearError } = useSignIn({
    signingUp,
    onSignedIn: leaveSignIn,
  });
  const reason = REASONS.get(params?.reason);
  const greeting = reason ? "Sign in to continue" : "Welcome back";
  const canReset = useSettings()?.passwordReset;
  const thenFocus = (name) => ({
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  });

  function handleModeChange(next) {
    form.clearErrors();
    clearError();
    setMode(next);
  }

  return (
    <Screen
      maxWidth={FORM_WIDTH}
      header={<PageHeader title={signingUp ? "Create your account" : greeting} />}
      submit={
        <>
          <ErrorNotice error={error} />
          <Button label={signingUp ? "Create account" : "Sign in"} busy={busy} onPress={submit} />
        </>
      }
    >
      <FormIntro
        icon="car-sport"
        message={reason ?? "One account for your car, your contract and your payments."}
      />
      <SegmentedTabs
        label="Sign in or sign up"
        options={MODES}
        value={mode}
        onChange={handleModeChange}
      />
      {signingUp && (
        <FormField control={control} name="name" label="Name" {...thenFocus("email")} />
      )}
      <FormField control={control} name="email" label="Email" {...thenFocus("password")} />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={signingUp ? "At least 8 characters." : undefined}
        validate={signingUp ? undefined : requirePassword}
        autoComplete={signingUp ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {signingUp && (
        <FormField
          control={control}
          name="phone"
          label="Phone (optional)"
          onSubmitEditing={submit}
        />
      )}

      {!signingUp && canReset && (
        <Button
          variant="link"
          label="Forgot your password?"
          onPress={() => goTo("PasswordReset")}
        />
      )}
    </Screen>
  );
}
