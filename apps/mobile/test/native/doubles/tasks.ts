import { native, state } from "./state"

const { tasks } = state.process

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
