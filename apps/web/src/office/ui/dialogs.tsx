import { type ReactElement, type ReactNode, type SyntheticEvent, useEffect, useState } from "react"
import type { FieldValues } from "react-hook-form"
import * as z from "zod"
import { PushButton, type Weight } from "./buttons"
import { Form, type FormProps, mayDiscard } from "./form"

export function showModal(dialog: HTMLDialogElement | null): void {
  if (dialog && !dialog.open) dialog.showModal()
}

interface OpenerProps extends Weight {
  /** The words on the button that opens it. */
  label: string
  title?: string
}

export function DialogButton({
  label,
  title = label,
  weight,
  children,
}: OpenerProps & { children: (close: () => void) => ReactNode }): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const [dialog, setDialog] = useState<HTMLDialogElement | null>(null)
  useEffect(() => showModal(dialog), [dialog])
  function askFirst(event: SyntheticEvent): void {
    // A file picker that is dismissed raises the same event.
    if (event.target === dialog && !mayDiscard(dialog)) event.preventDefault()
  }
  return (
    <>
      <PushButton weight={weight} aria-haspopup="dialog" onClick={() => setOpen(true)}>
        {label}
      </PushButton>
      {isOpen && (
        <dialog
          ref={setDialog}
          aria-label={title}
          onCancel={askFirst}
          onClose={() => setOpen(false)}
          className="mx-auto mt-4 w-lg max-w-[calc(100%-16px)] overscroll-contain rounded-sheet border border-divider bg-card p-5 text-base font-normal text-foreground backdrop:bg-black/70 md:my-auto md:p-6"
        >
          <div className="flex flex-col gap-4">
            <h2 className="text-xl font-bold">{title}</h2>
            {children(() => dialog?.close())}
          </div>
        </dialog>
      )}
    </>
  )
}

type FormDialogProps<Input extends FieldValues, Output, Result> = FormProps<
  Input,
  Output,
  Result
> & {
  /** Takes the form's place once it is saved. */
  outcome?: (result: Result) => ReactNode
}

export function DialogForm<Input extends FieldValues, Output extends FieldValues, Result>({
  close,
  outcome,
  onSubmit,
  ...form
}: FormDialogProps<Input, Output, Result> & { close: () => void }): ReactElement {
  const [shown, setShown] = useState<ReactNode>()
  async function submit(values: Output, changes: Partial<Output>): Promise<Result> {
    const result = await onSubmit(values, changes)
    if (outcome) setShown(outcome(result))
    else close()
    return result
  }
  if (shown) {
    return (
      <>
        {shown}
        <PushButton weight="main" onClick={close}>
          Done
        </PushButton>
      </>
    )
  }
  const cancel = (
    <PushButton
      onClick={({ currentTarget }) => mayDiscard(currentTarget.closest("dialog")) && close()}
    >
      Cancel
    </PushButton>
  )
  return <Form {...form} onSubmit={submit} cancel={cancel} />
}

export function FormButton<Input extends FieldValues, Output extends FieldValues, Result>({
  label,
  title,
  weight,
  ...form
}: OpenerProps & FormDialogProps<Input, Output, Result>): ReactElement {
  return (
    <DialogButton label={label} title={title} weight={weight}>
      {(close) => <DialogForm close={close} {...form} />}
    </DialogButton>
  )
}

interface ConfirmButtonProps<Result> extends OpenerProps {
  run: () => Promise<Result>
  done: string | ((result: Result) => string)
  /** What will follow from it. */
  children: ReactNode
}

export const noFields = z.object({})

/** For a step that is hard to take back. Unless it is the page's main action, it looks dangerous. */
export function ConfirmButton<Result>({
  run,
  children,
  ...rest
}: ConfirmButtonProps<Result>): ReactElement {
  return (
    <FormButton
      schema={noFields}
      values={{}}
      submitLabel={rest.label}
      onSubmit={run}
      destructive={rest.weight !== "main"}
      {...rest}
    >
      <p>{children}</p>
    </FormButton>
  )
}
