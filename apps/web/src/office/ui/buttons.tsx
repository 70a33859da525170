import { cva, type VariantProps } from "class-variance-authority"
import type { ComponentProps, ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import { useTask } from "../api/use-task"

export const buttonLook = cva(
  "inline-flex min-h-12 min-w-12 items-center justify-center gap-2 rounded-card px-4 py-1 text-sm font-semibold hover:opacity-85 active:opacity-60 disabled:cursor-default disabled:opacity-40 aria-busy:cursor-progress aria-busy:opacity-60 md:whitespace-nowrap md:pointer-fine:min-h-10 print:hidden",
  {
    variants: {
      weight: {
        main: "bg-primary text-primary-foreground",
        secondary: "border border-outline",
        danger: "bg-danger-tint text-danger",
      },
    },
    defaultVariants: { weight: "secondary" },
  },
)

export type Weight = VariantProps<typeof buttonLook>

export function PushButton({ weight, ...rest }: ComponentProps<"button"> & Weight): ReactElement {
  return <button type="button" className={buttonLook({ weight })} {...rest} />
}

export function LinkButton({
  weight,
  ...rest
}: ComponentProps<typeof Link> & Weight): ReactElement {
  return <Link className={buttonLook({ weight })} {...rest} />
}

interface TaskButtonProps<Result> extends Weight {
  run: () => Promise<Result>
  done?: string | ((result: Result) => string)
  children: ReactNode
}

/** A button that does its work at once, and shows a failure beside itself. */
export function TaskButton<Result>({ run, done, ...rest }: TaskButtonProps<Result>): ReactElement {
  const task = useTask<void, Result>({ run, done })
  return (
    <>
      <PushButton
        aria-busy={task.isPending}
        onClick={({ detail: clicks }) => clicks < 2 && !task.isPending && task.mutate()}
        {...rest}
      />
      {task.error && (
        <span role="alert" className="max-w-xs text-sm text-danger">
          {task.error.message}
        </span>
      )}
    </>
  )
}
