import { type ComponentProps, type ReactElement, useId } from "react"

export const INPUT_CLASSES =
  "min-h-12 w-full appearance-none rounded-card border border-outline px-4 placeholder:text-muted-foreground"

interface TextFieldProps extends Omit<ComponentProps<"input">, "onChange"> {
  label: string
  error?: string | false
  onChange: (value: string) => void
}

export function TextField({ label, error, onChange, ...rest }: TextFieldProps): ReactElement {
  const id = useId()
  return (
    <div>
      <label htmlFor={id} className="mb-1 block text-sm font-semibold">
        {label}
      </label>
      <input
        id={id}
        className={INPUT_CLASSES}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? `${id}-error` : undefined}
        onChange={({ target }) => onChange(target.value)}
        {...rest}
      />
      {error && (
        <p id={`${id}-error`} role="alert" className="mt-1 text-sm text-danger">
          {error}
        </p>
      )}
    </div>
  )
}
