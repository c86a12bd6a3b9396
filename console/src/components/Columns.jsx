import { Grid, Stack } from "@mantine/core";

/** A page's main column, with a narrower one beside it, or under it on small screens. */
export default function Columns({ children, side }) {
  return (
    <Grid gutter="lg">
      <Grid.Col span={{ base: 12, lg: 8 }} miw={0}>
        <Stack gap="lg">{children}</Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 4 }} miw={0}>
        <Stack gap="lg">{side}</Stack>
      </Grid.Col>
    </Grid>
  );
}
