import { Button, Group, Text } from "@mantine/core";

export default function Pager({ page, onPrevious, onNext, labels = ["Previous", "Next"] }) {
  if (!onPrevious && !onNext) return null;
  return (
    <Group gap="xs">
      <Text size="sm" c="dimmed" flex={1}>
        Page {page}
      </Text>
      {[onPrevious, onNext].map((onTurn, index) => (
        <Button key={index} variant="default" disabled={!onTurn} onClick={() => onTurn()}>
          {labels[index]}
        </Button>
      ))}
    </Group>
  );
}
