import { zodResolver } from "@hookform/resolvers/zod"
import { useQueryClient } from "@tanstack/react-query"
import { type ReactElement, type ReactNode, type SyntheticEvent, useEffect, useRef } from "react"
import {
  type DefaultValues,
  type FieldValues,
  FormProvider,
  type Path,
  useForm,
} from "react-hook-form"
import { useBeforeUnload, useBlocker } from "react-router"
import type * as z from "zod"
import { isRefusal } from "../api/client"
import { useTask } from "../api/use-task"
import { isSame, mergeEdits } from "../lib/merge-edits"
import { PushButton } from "./buttons"
import { Notice } from "./status"

const DISCARD_QUESTION = "Leave without saving what you have entered?"
const MERGED =
  "Not saved yet: this record has changed since you opened it. The form now shows those changes with yours. Check it, then save again."
const CLASHED =
  "Not saved yet: someone has changed the same thing since you opened it. Cancel to see their change, or save again to replace theirs."

function LeavingGuard(): null {
  useBeforeUnload((event) => event.preventDefault())
  const blocker = useBlocker(true)
  useEffect(() => {
    if (blocker.state !== "blocked") return
    if (confirm(DISCARD_QUESTION)) setTimeout(blocker.proceed)
    else blocker.reset()
  }, [blocker])
  return null
}

/** Asks first if a form inside `holder` has something unsaved. */
export function mayDiscard(holder: Element | null): boolean {
  return !holder?.querySelector("form[data-unsaved=true]") || confirm(DISCARD_QUESTION)
}

export interface FormProps<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>
  values: NoInfer<DefaultValues<Input>>
  /** For an edit: reads `values` afresh before saving, so that nobody's change is undone unseen. */
  reread?: () => Promise<NoInfer<Input>>
  submitLabel: string
  /** `changes` leaves out the fields that are still as `reread` found them. */
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<Result>
  done?: string | ((result: Result) => string)
  /** The field that the server's refusals are about, once the schema has passed the rest. */
  refusedField?: NoInfer<Path<Input>>
  destructive?: boolean
  /** Holds nothing that is worth a question before leaving. */
  disposable?: boolean
  cancel?: ReactNode
  children?: ReactNode
}

export function Form<Input extends FieldValues, Output extends FieldValues, Result>(
  props: FormProps<Input, Output, Result>,
): ReactElement {
  const { refusedField } = props
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(props.schema),
    defaultValues: props.values,
  })
  const cache = useQueryClient()
  const lastRead = useRef<FieldValues>(props.values)
  async function submitUnlessChanged(values: Output): Promise<Result> {
    const [start, theirs] = [lastRead.current, await props.reread?.()]
    const mine = form.getValues()
    if (!theirs || isSame(theirs, start) || isSame(theirs, mine)) {
      const changes: Partial<Output> = { ...values }
      for (const name in theirs) if (isSame(mine[name], theirs[name])) delete changes[name]
      return props.onSubmit(values, changes)
    }
    const { merged, hasClash } = mergeEdits(start, mine, theirs)
    lastRead.current = theirs
    form.reset(merged, { keepDefaultValues: true })
    void cache.invalidateQueries()
    throw new Error(hasClash ? CLASHED : MERGED)
  }
  const task = useTask({ run: submitUnlessChanged, done: props.done })
  const { isDirty, isSubmitting } = form.formState
  const unsaved = isDirty && !isSubmitting && !task.isSuccess && !props.disposable

  async function save(values: Output): Promise<void> {
    await task.mutateAsync(values).catch((error: unknown) => {
      if (refusedField && isRefusal(error))
        form.setError(refusedField, { message: error.message }, { shouldFocus: true })
    })
  }
  function submit(event: SyntheticEvent): void {
    event.preventDefault()
    if (!isSubmitting) void form.handleSubmit(save)()
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={submit}
        data-unsaved={unsaved}
        className="flex max-w-2xl flex-col gap-4"
      >
        {props.children}
        {task.error && !(refusedField && isRefusal(task.error)) && (
          <Notice tone="danger">{task.error.message}</Notice>
        )}
        <div className="mt-2 flex flex-wrap gap-2 *:grow">
          {props.cancel}
          <PushButton
            type="submit"
            weight={props.destructive ? "danger" : "main"}
            aria-busy={isSubmitting}
            // The second half of a double tap on a dialog's opener can land here.
            onClick={(event) => event.detail > 1 && event.preventDefault()}
          >
            {props.submitLabel}
          </PushButton>
        </div>
        {unsaved && <LeavingGuard />}
      </form>
    </FormProvider>
  )
}
