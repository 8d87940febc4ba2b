import { screen } from "@testing-library/react-native";
import { pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import { createConnectedApp, openSampleUnitMenu } from "./historyApp";

const EVENTS_KEY = `busbar.history/${SAC.id}/events`;

const replaceListKeys = (listKeys) => ({
  overrideAdapters: ({ storage }) => ({ storage: { ...storage, listKeys } }),
});

describe.each([
  ["Trends", "No readings yet", "Source"],
  ["Activity", "No activity yet", "Today"],
])("%s", (screenName, emptyTitle, contentHeading) => {
  const openScreen = () => pressControl("button", new RegExp(screenName));

  test("shows an empty state for a unit without history", async () => {
    await openSampleUnitMenu(
      /Borehole/,
      replaceListKeys(async () => []),
    );
    await openScreen();
    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  test("shows a spinner until the history has loaded", async () => {
    await createConnectedApp(replaceListKeys(() => new Promise(() => {})));
    await openScreen();
    expect(screen.getByRole("progressbar", { name: "Loading history" })).toBeOnTheScreen();
  });

  test("recovers from a failed load with Try again", async () => {
    const listKeys = jest.fn().mockRejectedValue(new Error("Simulated read failure"));
    await createConnectedApp(replaceListKeys(listKeys));
    await openScreen();
    listKeys.mockResolvedValue([]);
    await pressControl("button", "Try again");
    expect(screen.getByRole("heading", { name: contentHeading })).toBeOnTheScreen();
  });

  test("says that the history is not being saved", async () => {
    const { simulator } = await createConnectedApp();
    await openScreen();
    await runInApp(() => simulator.setStorageFailure("write"), 11_000);
    expect(screen.getByText("History isn't being saved")).toBeOnTheScreen();
  });

  test("erases a damaged entry on request", async () => {
    const { simulator } = await createConnectedApp({ storedValues: new Map([[EVENTS_KEY, "{"]]) });
    await openScreen();
    await pressControl("button", "Erase damaged part");
    expect(screen.queryByText("Part of this history is damaged")).toBeNull();
    expect(simulator.storedValues.get(EVENTS_KEY)).toContain('"connected"');
  });

  test("asks for an update, and offers no erasing, for an entry of a newer format", async () => {
    await createConnectedApp({ storedValues: new Map([[EVENTS_KEY, '{"version":2,"data":[]}']]) });
    await openScreen();
    expect(screen.getByText("Saved by a newer Busbar")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Erase damaged part" })).toBeNull();
  });
});
