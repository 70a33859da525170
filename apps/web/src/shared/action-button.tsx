import { cva, type VariantProps } from "class-variance-authority"
import type { ComponentProps, ReactElement } from "react"

const surface = cva(
  "min-w-12 rounded-card px-4 py-2 text-center font-semibold active:opacity-60 disabled:opacity-40",
  {
    variants: {
      weight: {
        main: "bg-primary text-primary-foreground",
        secondary: "border border-outline bg-muted text-foreground",
        danger: "bg-danger-tint text-danger",
        quiet: "text-foreground",
      },
      size: { large: "min-h-14", small: "min-h-12" },
    },
    defaultVariants: { weight: "secondary", size: "large" },
  },
)

type ButtonProps = ComponentProps<"button"> & VariantProps<typeof surface>

export function ActionButton({ weight, size, className, ...rest }: ButtonProps): ReactElement {
  return <button type="button" className={surface({ weight, size, className })} {...rest} />
}
