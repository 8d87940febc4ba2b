import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const BOTTOM_SHEET_WARNINGS = [
  // @gorhom/bottom-sheet 5.2.14 passes dependency arrays, which Reanimated 4.9 ignores.
  "[Reanimated] Dependencies should only be used on the web",
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  const isExpected = BOTTOM_SHEET_WARNINGS.some((prefix) => String(message).startsWith(prefix));
  if (!isExpected) logWarning(message, ...details);
};
