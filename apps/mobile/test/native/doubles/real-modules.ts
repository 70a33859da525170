// Never run. `npm run typecheck` fails here when a double has a member, an argument or a result
// that the installed module doesn't.
import type AsyncStorage from "@react-native-async-storage/async-storage"
import type * as DatePicker from "@react-native-community/datetimepicker"
import type * as BackgroundTask from "expo-background-task"
import type * as Camera from "expo-camera"
import type * as Crypto from "expo-crypto"
import type * as DocumentPicker from "expo-document-picker"
import type * as FileSystem from "expo-file-system"
import type * as Haptics from "expo-haptics"
import type * as ImageManipulator from "expo-image-manipulator"
import type * as ImagePicker from "expo-image-picker"
import type * as Linking from "expo-linking"
import type * as Location from "expo-location"
import type * as Network from "expo-network"
import type * as SecureStore from "expo-secure-store"
import type * as Sharing from "expo-sharing"
import type * as SplashScreen from "expo-splash-screen"
import type * as TaskManager from "expo-task-manager"
import type * as WebBrowser from "expo-web-browser"
import type { AppState } from "react-native"
import * as camera from "./camera"
import * as datePicker from "./date-picker"
import * as fileSystem from "./file-system"
import * as location from "./location"
import * as pickers from "./pickers"
import * as storage from "./storage"
import * as system from "./system"
import * as tasks from "./tasks"

/** The real type with any member left out, and each enum member as its value. */
type PartOf<Real> = Real extends string
  ? `${Real}`
  : Real extends number | boolean | ArrayBuffer | ArrayBufferView | Date
    ? Real
    : Real extends Promise<infer Value>
      ? Promise<PartOf<Value>>
      : Real extends (...given: infer Given) => infer Result
        ? (...given: Given) => PartOf<Result>
        : Real extends (infer Item)[]
          ? PartOf<Item>[]
          : { [Key in keyof Real]?: PartOf<Real[Key]> }

declare function real<Real>(): {
  isDoubledBy<Double extends PartOf<Real>>(
    double: Double & Record<Exclude<keyof Double, keyof Real>, never>,
  ): void
}

real<typeof AppState>().isDoubledBy(system.appState)
real<typeof AsyncStorage>().isDoubledBy(storage.asyncStorage)
real<typeof BackgroundTask>().isDoubledBy(tasks.backgroundTask)
real<typeof Camera.Camera>().isDoubledBy(camera.Camera)
real<typeof Crypto>().isDoubledBy(system.crypto)
real<typeof DatePicker.DateTimePickerAndroid>().isDoubledBy(datePicker.DateTimePickerAndroid)
real<typeof DocumentPicker>().isDoubledBy(pickers.documentPicker)
real<FileSystem.Directory>().isDoubledBy(new fileSystem.Directory())
real<FileSystem.File>().isDoubledBy(new fileSystem.File())
real<typeof FileSystem.Paths>().isDoubledBy(fileSystem.Paths)
real<typeof Haptics>().isDoubledBy(system.haptics)
real<typeof ImageManipulator>().isDoubledBy(pickers.imageManipulator)
real<typeof ImagePicker>().isDoubledBy(pickers.imagePicker)
real<typeof Linking>().isDoubledBy(system.linking)
real<typeof Location>().isDoubledBy(location)
real<typeof Network>().isDoubledBy(system.network)
real<typeof SecureStore>().isDoubledBy(storage.secureStore)
real<typeof Sharing>().isDoubledBy(pickers.sharing)
real<typeof SplashScreen>().isDoubledBy(system.splashScreen)
real<typeof TaskManager>().isDoubledBy(tasks.taskManager)
real<typeof WebBrowser>().isDoubledBy(system.webBrowser)
