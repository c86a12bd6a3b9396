import { ActionIcon, Button, FileButton, Group, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { MAX_CAR_PHOTOS } from "../../../../rules/fleet.js";
import { PHOTO_TYPES, uploadPhoto } from "../../api/client.js";
import CarPhoto from "../CarPhoto.jsx";
import Icon from "../Icon.jsx";
import Notice from "../Notice.jsx";

const smallButton = (label, icon, onClick) => (
  <ActionIcon variant="default" size={44} aria-label={label} title={label} onClick={onClick}>
    <Icon name={icon} size={18} />
  </ActionIcon>
);

export default function PhotosField({ form }) {
  const { photos } = form.values;
  const resetPicker = useRef();
  const upload = useMutation({
    mutationKey: ["car photos"],
    async mutationFn(files) {
      if (photos.length + files.length > MAX_CAR_PHOTOS)
        throw new Error(`A car has at most ${MAX_CAR_PHOTOS} photos.`);
      for (const file of files) {
        const { url } = await uploadPhoto("/staff/photos", file).catch(({ message }) => {
          throw new Error(`${file.name}: ${message}`);
        });
        form.insertListItem("photos", url);
      }
    },
    onSettled: () => resetPicker.current?.(),
  });

  return (
    <Stack gap="sm">
      <Group gap="sm">
        {photos.map((photo, index) => (
          <Stack key={`${index} ${photo}`} gap={4}>
            <CarPhoto photo={photo} width={160} alt={`Photo ${index + 1}`} />
            <Group gap={4} justify="flex-end">
              {index === 0 ? (
                <Text className="eyebrow" flex={1}>
                  Cover
                </Text>
              ) : (
                smallButton(`Make photo ${index + 1} the cover`, "star-outline", () =>
                  form.reorderListItem("photos", { from: index, to: 0 }),
                )
              )}
              {smallButton(`Remove photo ${index + 1}`, "trash-outline", () =>
                form.removeListItem("photos", index),
              )}
            </Group>
          </Stack>
        ))}
      </Group>
      <Notice>{upload.error?.message ?? form.errors.photos}</Notice>
      <Group>
        <FileButton multiple accept={PHOTO_TYPES} resetRef={resetPicker} onChange={upload.mutate}>
          {(props) => (
            <Button
              {...props}
              variant="light"
              leftSection={<Icon name="camera" />}
              loading={upload.isPending}
            >
              Add photos
            </Button>
          )}
        </FileButton>
      </Group>
    </Stack>
  );
}
