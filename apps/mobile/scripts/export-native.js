// Makes the Android and iOS bundles, as Hermes bytecode. It needs no native SDK.
process.argv.push(
  "export",
  "--platform",
  "android",
  "--platform",
  "ios",
  "--output-dir",
  "dist/native",
)

if (process.platform === "linux" && process.arch !== "x64") {
  console.warn("Bytecode is NOT checked here: Hermes publishes its Linux compiler for x86-64 only.")
  process.argv.push("--no-bytecode")
}

require("./expo-offline")
