import { screen } from "@testing-library/react-native";
import { advanceAppTime, pressControl, runInApp } from "../createTestApp";
import { SAC } from "../createTestServices";
import { createConnectedApp, createTimePattern, openSampleUnitMenu } from "./historyApp";

const getRowText = (title: string) => screen.getByText(title).parent;

test("says that a source switch came from this phone", async () => {
  await createConnectedApp();
  await pressControl("radio", /Grid/);
  await advanceAppTime(5000);
  await pressControl("button", /Activity/);
  expect(getRowText("Switched to Grid")).toHaveTextContent(/From this phone/);
});

test("adds a change that is seen on the unit to the open log", async () => {
  const { simulator } = await createConnectedApp();
  await pressControl("button", /Activity/);
  await runInApp(() => simulator.setSwitch(SAC.id, "fan", false), 1000);
  expect(getRowText("Fan turned off")).toHaveTextContent(/Seen on the unit/);
});

test.each([
  ["rejected", "Alarm on: refused", /The unit refused the change/],
  ["busy", "Alarm on: refused", /The unit was busy/],
  ["silent", "Alarm on: no response", /didn't answer in time/],
])("shows a command to a unit in ack mode %s as %s", async (ackMode, title, expectedDetail) => {
  const { simulator } = await createConnectedApp();
  simulator.setAckMode(SAC.id, ackMode);
  await pressControl("switch", "Alarm");
  await advanceAppTime(3000);
  await pressControl("button", /Activity/);
  expect(getRowText(title)).toHaveTextContent(expectedDetail);
});

test("shows a gap and the source that was found after it", async () => {
  const { simulator } = await createConnectedApp();
  await pressControl("button", "Disconnect");
  await runInApp(() => simulator.setSource(SAC.id, "GRID"), 420_000);
  await pressControl("button", /4F2A/);
  await advanceAppTime(250);
  await pressControl("button", /Activity/);
  expect(screen.getByText(createTimePattern("Not connected 10:00 to 10:07"))).toBeOnTheScreen();
  expect(getRowText("Found on Grid")).toHaveTextContent(/Was on Solar at 10:00/);
});

test("gives the duration of a gap inside one minute", async () => {
  const { simulator } = await createConnectedApp();
  await pressControl("button", /Activity/);
  await runInApp(() => simulator.simulateLinkLoss(SAC.id), 2000);
  expect(screen.getByText("Not connected for 1 s")).toBeOnTheScreen();
});

test("says so when a filter has no events", async () => {
  await createConnectedApp();
  await pressControl("button", /Activity/);
  await pressControl("radio", "Alerts");
  expect(screen.getByText("No alerts")).toBeOnTheScreen();
});

test("renders only the first rows of a full log", async () => {
  const { simulator } = await createConnectedApp();
  await runInApp(() => {
    for (let index = 0; index < 500; index += 1) {
      simulator.setSwitch(SAC.id, "fan", index % 2 === 1);
      simulator.sendStatusFrame(SAC.id);
    }
  });
  await pressControl("button", /Activity/);
  expect(screen.getAllByText(/^Fan turned/)).toHaveLength(12);
});

describe("without a connection", () => {
  async function openSampleLog() {
    const app = await openSampleUnitMenu(/Shop unit/);
    await pressControl("button", /Activity/);
    return app;
  }

  test("says since when the unit is not connected", async () => {
    await openSampleLog();
    expect(screen.getByText(createTimePattern("Not connected since 10:57"))).toBeOnTheScreen();
  });

  test("shows only alerts under the Alerts filter", async () => {
    await openSampleLog();
    await pressControl("radio", "Alerts");
    expect(getRowText("Fault code 12 cleared")).toHaveTextContent(/Lasted 7 min/);
    expect(screen.queryByText(/^Switched to/)).toBeNull();
  });

  test("groups the events by day", async () => {
    await openSampleLog();
    await pressControl("radio", "Source");
    expect(screen.getAllByRole("heading", { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  test("shows the log in French", async () => {
    const { services } = await openSampleLog();
    await runInApp(() => services.settings.updateSettings({ language: "fr" }));
    expect(getRowText("Basculé sur Solaire")).toHaveTextContent(/Depuis ce téléphone/);
  });
});
