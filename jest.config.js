module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/core/platform/"],
    },
    {
      displayName: "react-native",
      preset: "@react-native/jest-preset",
      testMatch: [
        "<rootDir>/test/**/*.test.tsx",
        "<rootDir>/test/core/platform/**/*.test.ts",
      ],
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setUpReactNative.ts"],
      transform: {
        "\\.ttf$":
          require.resolve("@react-native/jest-preset/jest/assetFileTransformer.js"),
      },
      transformIgnorePatterns: [
        "node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation)/)",
      ],
    },
  ],
};
