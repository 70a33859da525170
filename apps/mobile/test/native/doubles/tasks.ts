import type { BackgroundTimeModule } from "@/services/device/background-time"
import { native, state } from "./state"

const { tasks, backgroundTime: held } = state.process

export const taskManager = {
  defineTask: (name: string, task: (body: any) => Promise<unknown>) => void tasks.set(name, task),
  unregisterTaskAsync: native((name: string) => {
    if (state.fence?.task === name) state.fence = null
    else if (state.wakeTask === name) state.wakeTask = null
    else throw new Error(`Task '${name}' not found`)
  }),
}

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: native((name: string) => {
    if (!tasks.has(name)) throw new Error(`Task '${name}' is not defined.`)
    state.wakeTask = name
  }),
}

export const backgroundTime: BackgroundTimeModule = {
  begin: native((name) => void held.add(name)),
  end: native((name) => void held.delete(name)),
}
