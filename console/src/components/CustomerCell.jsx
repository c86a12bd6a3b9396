import { Avatar } from "@mantine/core";
import { initials, nameOf } from "../utils/format.js";
import TwoLines from "./TwoLines.jsx";

export default function CustomerCell({ customer, to, under = customer.email }) {
  return (
    <div className="pictured">
      <Avatar variant="light" radius="md" aria-hidden>
        {initials(nameOf(customer))}
      </Avatar>
      <TwoLines to={to} under={under}>
        {nameOf(customer)}
      </TwoLines>
    </div>
  );
}
