import { APP_NAME, emailSchema, lineSchema } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import * as z from "zod"
import { answerOf, api } from "../api/client"
import { PushButton, TaskButton } from "../ui/buttons"
import { Field } from "../ui/fields"
import { Form } from "../ui/form"
import { Row } from "../ui/layout"
import { Logo } from "../ui/logo"
import { saveSession, useSession } from "./store"

interface Attempt {
  email: string
  attemptId: string
}

const ATTEMPT_KEY = "cwc.office.attempt"

const addressSchema = z.object({ email: emailSchema })
const codeSchema = z.object({ code: lineSchema("the code from the e-mail", 40) })

function CodeStep(props: {
  attempt: Attempt
  onSignedIn: () => void
  onBack: () => void
}): ReactElement {
  const { attempt } = props
  async function signIn({ code }: { code: string }): Promise<void> {
    const { accounts } = await answerOf(
      api.POST("/auth/staff/sign-in", { body: { ...attempt, code } }),
    )
    const account =
      accounts.find(({ companyId }) => companyId === earlier?.companyId) ?? accounts[0]
    if (account) saveSession({ email: attempt.email, companyId: account.companyId, accounts })
    props.onSignedIn()
  }
  const earlier = useSession()
  return (
    <>
      <p className="text-muted-foreground">We have mailed a six-digit code to {attempt.email}.</p>
      <Form
        schema={codeSchema}
        values={{ code: "" }}
        submitLabel="Sign in"
        onSubmit={signIn}
        refusedField="code"
        disposable
      >
        <Field
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Form>
      <Row>
        <TaskButton
          done="A new code is on its way."
          run={() => api.POST("/auth/staff/code", { body: { ...attempt, replace: true } })}
        >
          Send a new code
        </TaskButton>
        <PushButton onClick={props.onBack}>Use another address</PushButton>
      </Row>
    </>
  )
}

export function SignIn({ email, onDone }: { email: string; onDone: () => void }): ReactElement {
  const session = useSession()
  // A phone may reload this tab while its owner reads the mail.
  const [attempt, setAttempt] = useState<Attempt | null>(() =>
    JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? "null"),
  )
  function keepAttempt(next: Attempt | null): void {
    sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(next))
    setAttempt(next)
  }
  async function sendCode(address: { email: string }): Promise<void> {
    const body = { ...address, attemptId: crypto.randomUUID() }
    await api.POST("/auth/staff/code", { body })
    keepAttempt(body)
  }
  function finish(): void {
    keepAttempt(null)
    onDone()
  }
  return (
    <main className="mx-auto flex max-w-md flex-col gap-4 px-4 py-[10vh]">
      <Logo size={64} />
      <h1 className="text-2xl font-bold">Sign in to the office</h1>
      {attempt ? (
        <CodeStep attempt={attempt} onSignedIn={finish} onBack={() => keepAttempt(null)} />
      ) : (
        <>
          <p className="text-muted-foreground">
            {session?.lapsed
              ? "Your sign-in has ended. Sign in again to carry on where you were."
              : `${APP_NAME} has no passwords. We will mail you a code.`}
          </p>
          <Form
            schema={addressSchema}
            values={{ email }}
            submitLabel="Mail me a code"
            onSubmit={sendCode}
            refusedField="email"
            disposable
          >
            <Field
              name="email"
              label="Work e-mail"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoFocus
            />
          </Form>
        </>
      )}
      {session && !session.lapsed && (
        <PushButton onClick={finish}>Stay signed in as {session.email}</PushButton>
      )}
    </main>
  )
}
