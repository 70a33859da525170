export { isoTime, phoneClockOf, trueTime } from "../clock"
