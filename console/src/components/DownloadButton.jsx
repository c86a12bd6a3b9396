import { Button } from "@mantine/core";
import { notifications } from "@mantine/notifications";
import { useMutation } from "@tanstack/react-query";
import { colors } from "../../../app/constants/theme.js";
import { download } from "../api/client.js";
import Icon from "./Icon.jsx";

export default function DownloadButton({ path, name, children }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => download(path, name),
    onError: ({ message }) => notifications.show({ message, color: colors.danger }),
  });
  return (
    <Button
      variant="default"
      leftSection={<Icon name="download-outline" />}
      loading={isPending}
      onClick={() => mutate()}
    >
      {children}
    </Button>
  );
}
