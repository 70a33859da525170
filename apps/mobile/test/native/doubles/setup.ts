import { afterAll, afterEach, jest } from "@jest/globals"
import type * as Expo from "expo"
import { installClock } from "./clock"
import { fetch as phoneFetch } from "./fetch"
import { phone } from "./phone"
import { killProcess } from "./state"

const asDefault = (value: unknown) => ({ __esModule: true, default: value })

const DOUBLES: Record<string, () => unknown> = {
  // An icon is a hidden character, which Testing Library would put in its button's name.
  "@expo/vector-icons/Feather": () => asDefault(() => null),
  "@react-native-async-storage/async-storage": () => asDefault(require("./storage").asyncStorage),
  "@react-native-community/datetimepicker": () => require("./date-picker"),
  expo() {
    const expo = jest.requireActual<typeof Expo>("expo")
    const isIos = require("react-native").Platform.OS === "ios"
    const requireOptionalNativeModule = (name: string) =>
      name === "BackgroundTime" && isIos
        ? require("./tasks").backgroundTime
        : expo.requireOptionalNativeModule(name)
    return { ...expo, requireOptionalNativeModule }
  },
  "expo-background-task": () => require("./tasks").backgroundTask,
  "expo-camera": () => require("./camera"),
  "expo-crypto": () => require("./system").crypto,
  "expo-document-picker": () => require("./pickers").documentPicker,
  "expo-file-system": () => require("./file-system"),
  "expo-haptics": () => require("./system").haptics,
  "expo-image-manipulator": () => require("./pickers").imageManipulator,
  "expo-image-picker": () => require("./pickers").imagePicker,
  "expo-linking": () => require("./system").linking,
  "expo-localization": () => require("./system").localization,
  "expo-location": () => require("./location"),
  "expo-network": () => require("./system").network,
  "expo-secure-store": () => require("./storage").secureStore,
  "expo-sharing": () => require("./pickers").sharing,
  "expo-splash-screen": () => require("./system").splashScreen,
  "expo-task-manager": () => require("./tasks").taskManager,
  "expo-web-browser": () => require("./system").webBrowser,
  "expo/src/winter/fetch": () => ({ fetch: phoneFetch }),
  "react-native-pdf": () => require("./pdf"),
  "react-native-safe-area-context": () =>
    require("react-native-safe-area-context/jest/mock").default,
  "react-native-webview": () => require("./web-view"),
  "react-native/Libraries/AppState/AppState": () => asDefault(require("./system").appState),
  // Only Metro compiles the stylesheet, so no colour has a value here.
  uniwind: () => ({ ...jest.requireActual<object>("uniwind"), useCSSVariable: () => undefined }),
}
for (const [name, double] of Object.entries(DOUBLES)) jest.doMock(name, double)

// One React for every run of the app, so that Testing Library's `screen` works after a cold start.
const react = require("react")
jest.doMock("react", () => react)

const { installFormDataPatch } = jest.requireActual<any>("expo/src/winter/FormData")
const PhoneFormData = require("react-native/Libraries/Network/FormData").default
Object.assign(globalThis, { fetch: phoneFetch, FormData: installFormDataPatch(PhoneFormData) })

installClock()

afterEach(() => phone.reset())
afterAll(killProcess)
