export { en } from "./en"
export { pl } from "./pl"
export { ro } from "./ro"
