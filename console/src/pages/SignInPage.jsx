import { Center, PasswordInput, Stack, Text, TextInput, Title } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";
import { colors } from "../../../app/constants/theme.js";
import { fieldError } from "../../../rules/fields.js";
import { signIn } from "../api/client.js";
import ActionForm from "../components/ActionForm.jsx";
import Brand from "../components/Brand.jsx";
import Card from "../components/Card.jsx";
import TabTitle from "../components/TabTitle.jsx";

const RULES = {
  email: (email) => fieldError("email", email),
  password: isNotEmpty("Enter your password."),
};

export default function SignInPage() {
  return (
    <Center component="main" mih="100dvh" p="md" bg={colors.dark}>
      <TabTitle page="Sign in" />
      <Stack w={400} maw="100%" gap="xl">
        <Brand />
        <Card>
          <div>
            <Title order={1}>Sign in</Title>
            <Text c="dimmed">For staff. What you do here is recorded.</Text>
          </div>
          <ActionForm
            values={{ email: "", password: "" }}
            validate={RULES}
            submit={signIn}
            label="Sign in"
            wide
          >
            {(form) => (
              <>
                <TextInput
                  label="Email"
                  type="email"
                  autoComplete="username"
                  autoFocus
                  {...form.getInputProps("email")}
                />
                <PasswordInput
                  label="Password"
                  autoComplete="current-password"
                  {...form.getInputProps("password")}
                />
              </>
            )}
          </ActionForm>
        </Card>
      </Stack>
    </Center>
  );
}
