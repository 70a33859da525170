const SHIPS_UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "uniwind",
]

function project(platform) {
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/native/**/*.test.tsx"],
    testEnvironment: "<rootDir>/test/native/doubles/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/native/doubles/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/native/doubles/stylesheet.ts",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPS_UNCOMPILED.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

// The phone is in the UK, where local midnight and UTC midnight differ in summer.
process.env.TZ = "Europe/London"

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/test/native/support/start-server.js",
  globalTeardown: "<rootDir>/test/native/support/stop-server.js",
  maxWorkers: 3,
  testTimeout: 120_000,
}
