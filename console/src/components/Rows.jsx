import { Table } from "@mantine/core";
import { useNavigate } from "react-router";

/**
 * A table. `columns` maps each heading to its cell. A click on a row goes to `rowLink(item)`;
 * for the keyboard, the first cell is handed the same address to link to.
 */
export default function Rows({ label, columns, items, rowLink }) {
  const navigate = useNavigate();
  const cells = Object.entries(columns);

  function handleClick(event, item) {
    if (!event.target.closest("a, button, select") && getSelection().isCollapsed)
      navigate(rowLink(item));
  }

  return (
    <Table.ScrollContainer
      type="native"
      minWidth={cells.length * 130}
      tabIndex={0}
      role="group"
      aria-label={label}
    >
      <Table verticalSpacing="sm" fz="md" highlightOnHover={Boolean(rowLink)} tabularNums>
        <Table.Thead>
          <Table.Tr>
            {cells.map(([heading]) => (
              <Table.Th key={heading} className="eyebrow" scope="col">
                {heading}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map((item, index) => (
            <Table.Tr
              key={item.id ?? index}
              className={rowLink && "linked-row"}
              onClick={rowLink && ((event) => handleClick(event, item))}
            >
              {cells.map(([heading, cell]) => (
                <Table.Td key={heading} maw={360}>
                  {cell(item, rowLink?.(item))}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
