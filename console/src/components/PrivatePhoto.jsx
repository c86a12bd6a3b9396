import { Image, Modal, UnstyledButton } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { colors } from "../../../app/constants/theme.js";
import { get } from "../api/client.js";
import QueryState from "./QueryState.jsx";

function ZoomablePhoto({ blob, alt, height }) {
  const [src, setSrc] = useState();
  const [zoomed, { open, close }] = useDisclosure();
  useEffect(() => {
    const url = URL.createObjectURL(blob);
    setSrc(url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);

  return (
    <>
      <UnstyledButton display="block" w="100%" style={{ cursor: "zoom-in" }} onClick={open}>
        <Image src={src} alt={alt} h={height} fit="contain" radius="lg" bg={colors.page} />
      </UnstyledButton>
      <Modal opened={zoomed} onClose={close} title={alt} size="90vw" closeOnClickOutside>
        <Image src={src} alt={`${alt}, enlarged`} h="70vh" fit="contain" />
      </Modal>
    </>
  );
}

/** A customer's upload. The server records each look at a license, so it is fetched once a showing. */
export default function PrivatePhoto({ imageRef, alt, height }) {
  const query = useQuery({
    queryKey: ["photo", imageRef],
    queryFn: () => get(`/uploads/${imageRef}`),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {(blob) => <ZoomablePhoto blob={blob} alt={alt} height={height} />}
    </QueryState>
  );
}
