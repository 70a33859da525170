import clsx from "clsx"
import { type ComponentProps, type ReactElement, type ReactNode, useId } from "react"
import { type ControllerRenderProps, useController } from "react-hook-form"
import { dateInWords } from "../lib/uk-calendar"
import { Muted } from "./layout"
import { Tick, Ticks } from "./ticks"

export const CONTROL =
  "min-h-12 w-full min-w-0 rounded-card border border-outline bg-background px-3 text-base font-normal placeholder:text-muted-foreground aria-invalid:border-danger md:pointer-fine:min-h-10"

interface Labelled {
  name: string
  label: string
  hint?: ReactNode
}

interface Binding {
  field: ControllerRenderProps
  /** Ties a control to its label, hint and error. */
  described: { id: string; "aria-invalid": boolean; "aria-describedby": string }
  notes: ReactElement
}

function useBinding(name: string, hint: ReactNode): Binding {
  const id = useId()
  const { field, fieldState } = useController({ name })
  const notes = (
    <div id={`${id}-notes`} className="mt-1 empty:hidden">
      {fieldState.error && (
        <p role="alert" className="text-sm text-danger">
          {fieldState.error.message}
        </p>
      )}
      {hint && <Muted>{hint}</Muted>}
    </div>
  )
  return {
    field,
    notes,
    described: { id, "aria-invalid": fieldState.invalid, "aria-describedby": `${id}-notes` },
  }
}

function Bound({
  name,
  label,
  hint,
  children,
}: Labelled & { children: (binding: Binding) => ReactNode }): ReactElement {
  const binding = useBinding(name, hint)
  return (
    <div className="min-w-0">
      <label htmlFor={binding.described.id} className="mb-1 block text-sm font-semibold">
        {label}
      </label>
      {children(binding)}
      {binding.notes}
    </div>
  )
}

export function Field({
  name,
  label,
  hint,
  ...rest
}: Labelled & ComponentProps<"input">): ReactElement {
  return (
    <Bound name={name} label={label} hint={hint}>
      {({ field, described }) => (
        <>
          <input className={CONTROL} autoComplete="off" {...field} {...described} {...rest} />
          <Muted>{dateInWords(rest.type, field.value)}</Muted>
        </>
      )}
    </Bound>
  )
}

export function LongField({ rows = 3, ...labelled }: Labelled & { rows?: number }): ReactElement {
  return (
    <Bound {...labelled}>
      {({ field, described }) => (
        <textarea rows={rows} className={clsx(CONTROL, "block py-2")} {...field} {...described} />
      )}
    </Bound>
  )
}

export function Options({ of }: { of: Record<string, string> }): ReactElement[] {
  return Object.entries(of).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ))
}

export function MenuField({
  options,
  ...labelled
}: Labelled & { options: Record<string, string> }): ReactElement {
  return (
    <Bound {...labelled}>
      {({ field, described }) => (
        <select className={CONTROL} {...field} {...described}>
          <Options of={options} />
        </select>
      )}
    </Bound>
  )
}

export function FileField({ accept, ...labelled }: Labelled & { accept: string }): ReactElement {
  return (
    <Bound {...labelled}>
      {({ field: { ref, onChange }, described }) => (
        <input
          type="file"
          accept={accept}
          className="w-full rounded-card border border-dashed border-outline p-2 text-sm file:mr-3 file:min-h-10 file:rounded-card file:bg-muted file:px-4 file:font-semibold"
          onChange={({ target }) => onChange(target.files?.[0] ?? null)}
          ref={ref}
          {...described}
        />
      )}
    </Bound>
  )
}

export function TickField({ name, label, hint }: Labelled): ReactElement {
  const { field } = useController({ name })
  return (
    <Tick checked={field.value} onChange={field.onChange}>
      {label}
      {hint && <Muted>{hint}</Muted>}
    </Tick>
  )
}

/** Several controls that together give one value. */
export function FieldGroup({
  name,
  label,
  hint,
  children,
}: Labelled & { children: (field: ControllerRenderProps) => ReactNode }): ReactElement {
  const { field, notes, described } = useBinding(name, hint)
  return (
    <fieldset aria-describedby={described["aria-describedby"]} className="min-w-0">
      <legend className="mb-1 text-sm font-semibold">{label}</legend>
      {children(field)}
      {notes}
    </fieldset>
  )
}

export function TicksField({
  options,
  ...labelled
}: Labelled & { options: Record<string, string> }): ReactElement {
  return (
    <FieldGroup {...labelled}>
      {({ value, onChange }) => (
        <div className="grid gap-x-4 sm:grid-cols-2">
          <Ticks options={Object.entries(options)} chosen={value} onChange={onChange} />
        </div>
      )}
    </FieldGroup>
  )
}
