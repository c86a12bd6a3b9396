import { Box, Center, Image } from "@mantine/core";
import { colors, layout } from "../../../app/constants/theme.js";
import Icon from "./Icon.jsx";

export default function CarPhoto({ photo, width = 64, alt = "", ...props }) {
  const frame = { w: width, bg: colors.page, bdrs: "sm", flex: "none", ...props };
  const src = photo?.startsWith("/api/photos/") ? `${photo}?w=${width * 2}` : photo;
  return (
    <Box {...frame} style={{ aspectRatio: layout.photoRatio, overflow: "hidden" }}>
      {photo ? (
        <Image src={src} alt={alt} h="100%" loading="lazy" />
      ) : (
        <Center h="100%" c="dimmed">
          <Icon name="car-outline" />
        </Center>
      )}
    </Box>
  );
}
