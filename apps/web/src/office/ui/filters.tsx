import {
  type ReactElement,
  type ReactNode,
  startTransition,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from "react"
import { useSearchFilter, useSetFilters } from "../lib/address"
import { dateInWords } from "../lib/uk-calendar"
import { CONTROL, Options } from "./fields"
import { Muted, Row } from "./layout"

const TYPING_PAUSE_MS = 60

export function Filters({ children }: { children: ReactNode }): ReactElement {
  return (
    <div role="search" className="flex flex-wrap items-end gap-3 print:hidden">
      {children}
    </div>
  )
}

function Captioned(props: {
  label: string
  aside?: string
  children: (id: string) => ReactNode
}): ReactElement {
  const id = useId()
  return (
    <div className="min-w-0 flex-[1_1_9rem] md:max-w-52">
      <div className="mb-1 flex flex-wrap justify-between gap-x-2">
        <label htmlFor={id} className="text-sm font-semibold">
          {props.label}
        </label>
        <Muted>{props.aside}</Muted>
      </div>
      {props.children(id)}
    </div>
  )
}

interface ControlProps {
  label: string
  value: string | undefined
  onChange: (value: string) => void
}

/** Reports what is typed after a pause, and shows the value in force once it is left. */
export function TypedControl({
  label,
  type,
  value = "",
  onChange,
}: ControlProps & { type: "search" | "date" }): ReactElement {
  const [typed, setTyped] = useState<string | null>(null)
  const [isUnreported, setUnreported] = useState(false)
  function report(): void {
    if (isUnreported && typed !== null) onChange(typed)
    setUnreported(false)
  }
  const reportLatest = useEffectEvent(report)
  useEffect(() => {
    const timer = setTimeout(() => reportLatest(), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  return (
    <Captioned label={label} aside={dateInWords(type, value)}>
      {(id) => (
        <input
          id={id}
          type={type}
          maxLength={100}
          className={CONTROL}
          value={typed ?? value}
          onChange={({ target }) => {
            setTyped(target.value)
            setUnreported(true)
          }}
          onBlur={() => {
            report()
            startTransition(() => setTyped(null))
          }}
          onKeyDown={(event) =>
            event.key === "Enter" && type === "search" && event.preventDefault()
          }
        />
      )}
    </Captioned>
  )
}

export function MenuControl({
  label,
  options,
  value = "",
  onChange,
}: ControlProps & { options: Record<string, string> }): ReactElement {
  return (
    <Captioned label={label}>
      {(id) => (
        <select
          id={id}
          className={CONTROL}
          value={value}
          onChange={({ target }) => onChange(target.value)}
        >
          <Options of={options} />
        </select>
      )}
    </Captioned>
  )
}

type FilterProps = Omit<ControlProps, "onChange"> & { name: string }

export function MenuFilter({
  name,
  ...rest
}: FilterProps & { options: Record<string, string> }): ReactElement {
  const setFilters = useSetFilters()
  return <MenuControl onChange={(value) => setFilters({ [name]: value })} {...rest} />
}

export function DateFilter({ name, ...rest }: FilterProps): ReactElement {
  const setFilters = useSetFilters()
  return <TypedControl type="date" onChange={(value) => setFilters({ [name]: value })} {...rest} />
}

export function SearchFilter(): ReactElement {
  const setFilters = useSetFilters()
  return (
    <TypedControl
      type="search"
      label="Search"
      value={useSearchFilter()}
      onChange={(search) => setFilters({ search })}
    />
  )
}

/** Menu options from named views, each of which stands for a query. */
export function labelsOf(views: Record<string, { label: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(views).map(([key, { label }]) => [key, label]))
}

/** Filters, with buttons beside them. */
export function Toolbar({
  actions,
  children,
}: {
  actions: ReactNode
  children: ReactNode
}): ReactElement {
  return (
    <div className="flex flex-wrap items-end gap-3">
      <div className="grow">
        <Filters>{children}</Filters>
      </div>
      <Row>{actions}</Row>
    </div>
  )
}
