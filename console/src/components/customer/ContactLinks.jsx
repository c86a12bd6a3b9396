import { Button } from "@mantine/core";
import { Link } from "react-router";
import Icon from "../Icon.jsx";

const PLACES = {
  customers: ["Customer", "person-outline"],
  chats: ["Chat", "chatbubble-outline"],
};

/** Buttons to a customer's page and thread, or to the ones named in `only`. */
export default function ContactLinks({ userId, only = Object.keys(PLACES) }) {
  return only.map((place) => {
    const [label, icon] = PLACES[place];
    return (
      <Button
        key={place}
        component={Link}
        to={`/${place}/${userId}`}
        variant="default"
        flex="none"
        leftSection={<Icon name={icon} size={18} />}
      >
        {label}
      </Button>
    );
  });
}
