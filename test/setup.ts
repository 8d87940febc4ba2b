import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// @gorhom/bottom-sheet 5.2.14 passes dependency arrays, which Reanimated 4.9 ignores with this warning.
const BOTTOM_SHEET_WARNING = "[Reanimated] Dependencies should only be used on the web";
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(BOTTOM_SHEET_WARNING)) logWarning(message, ...details);
};
