import clsx from "clsx"
import { type ReactElement, type ReactNode, useState } from "react"
import type { PagedList } from "../api/queries"
import { PushButton } from "./buttons"
import { PANEL } from "./layout"
import { Loaded } from "./loaded"
import { Nothing } from "./status"

const ROWS_AT_A_TIME = 100

interface TableProps<Item> {
  label: string
  /** Each column's cell, by its title. A role that lacks one gives false. */
  columns: Record<string, ((item: Item) => ReactNode) | false>
  actions?: ((item: Item) => ReactNode) | false
  empty: readonly [title: string, nextStep: ReactNode]
}

interface RowsProps<Item> extends TableProps<Item> {
  items: Item[]
  keyOf: (item: Item) => string | number
}

function Rows<Item>({
  label,
  columns,
  actions,
  empty,
  items,
  keyOf,
}: RowsProps<Item>): ReactElement {
  if (items.length === 0) return <Nothing title={empty[0]}>{empty[1]}</Nothing>
  const shown = Object.entries(columns).flatMap(([title, cell]) => (cell ? [{ title, cell }] : []))
  return (
    <div className={clsx(PANEL, "relative overflow-x-auto")}>
      <table aria-label={label} className="w-full text-left text-sm">
        <thead className="border-b border-divider text-xs tracking-wide text-muted-foreground uppercase">
          <tr>
            {shown.map(({ title }) => (
              <th key={title} scope="col" className="py-3 pr-4 font-semibold">
                {title}
              </th>
            ))}
            {actions && (
              <th scope="col">
                <span className="sr-only">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="divide-y divide-divider">
          {items.map((item) => (
            <tr key={keyOf(item)}>
              {shown.map(({ title, cell }, index) => {
                const content = cell(item)
                return (
                  <td
                    key={title}
                    data-title={index > 0 ? title : undefined}
                    className="md:max-w-sm md:py-2 md:pr-4"
                  >
                    {(content || content === 0) && <div>{content}</div>}
                  </td>
                )
              })}
              {actions && (
                <td className="md:py-2">
                  <div className="flex items-center gap-2 empty:hidden max-md:mt-2 max-md:flex-wrap md:justify-end">
                    {actions(item)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}

/** For a list that arrives whole. */
export function Table<Item>({ items, ...rest }: RowsProps<Item>): ReactElement {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME)
  return (
    <>
      <Rows items={items.slice(0, limit)} {...rest} />
      {items.length > limit && (
        <PushButton onClick={() => setLimit(limit * 3)}>Show more</PushButton>
      )}
    </>
  )
}

/** For a list that the server gives a page at a time. */
export function PagedTable<Item extends { id: string }>({
  list,
  ...rest
}: TableProps<Item> & { list: PagedList<Item> }): ReactElement {
  return (
    <>
      <Loaded query={list}>
        {(items) => <Rows items={items} keyOf={({ id }) => id} {...rest} />}
      </Loaded>
      {list.hasNextPage && (
        <PushButton aria-busy={list.isFetchingNextPage} onClick={() => list.fetchNextPage()}>
          Show more
        </PushButton>
      )}
    </>
  )
}
