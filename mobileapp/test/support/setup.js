import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import { runCleanUps } from "./cleanUp";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 20_000 });

let warnings;

beforeEach(() => {
  // The app runs on a real database and server, whose answers arrive outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  warnings = [];
  for (const level of ["warn", "error"]) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(async () => {
  await runCleanUps();
  expect(warnings).toEqual([]);
});
