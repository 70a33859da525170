import type { ReactElement, ReactNode } from "react"

interface TickProps {
  checked: boolean
  onChange: (checked: boolean) => void
  children: ReactNode
}

export function Tick({ checked, onChange, children }: TickProps): ReactElement {
  return (
    <label className="flex min-h-12 cursor-pointer items-center gap-3 py-1.5 md:pointer-fine:min-h-10">
      <input
        type="checkbox"
        className="size-5 shrink-0"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
      <span className="min-w-0">{children}</span>
    </label>
  )
}

interface TicksProps {
  options: [value: string, label: ReactNode][]
  chosen: string[]
  onChange: (chosen: string[]) => void
}

export function Ticks({ options, chosen, onChange }: TicksProps): ReactElement[] {
  return options.map(([value, label]) => (
    <Tick
      key={value}
      checked={chosen.includes(value)}
      onChange={(checked) =>
        onChange(checked ? [...chosen, value] : chosen.filter((other) => other !== value))
      }
    >
      {label}
    </Tick>
  ))
}
