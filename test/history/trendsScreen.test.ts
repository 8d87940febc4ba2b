import { fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { advanceAppTime, pressControl, runInApp } from "../createTestApp";
import { SAC, SAPS } from "../createTestServices";
import { createConnectedApp, createTimePattern, openSampleUnitMenu } from "./historyApp";

const getChartTitles = () =>
  screen.getAllByRole("img").map(({ props }) => props["aria-label"].split(" from ")[0]);

/** Touches a chart whose plot is 288 points wide: 5 minutes a point in the 24-hour range. */
async function dragOnChart(title: string, x: number) {
  const chart = screen.getByRole("img", { name: new RegExp(`^${title}`) });
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 322 } } });
  const gesture = createGestureController(`chart-gesture-${title}`);
  await runInApp(() => {
    gesture.begin({ x: 0 });
    gesture.activate({ x: 10 });
    gesture.update({ x });
  });
  return gesture;
}

describe("while connected", () => {
  test("shows the source and then each reading of a changeover", async () => {
    await createConnectedApp();
    await pressControl("button", /Trends/);
    expect(getChartTitles()).toEqual([
      "Source",
      "Output voltage",
      "Input voltage",
      "Battery",
      "Temperature",
    ]);
  });

  test("shows only the reading that a pump reports", async () => {
    await createConnectedApp({ devices: [SAPS] });
    await pressControl("button", /Trends/);
    expect(getChartTitles()).toEqual(["Input voltage"]);
  });

  test("shows the reading of the pressed tile first", async () => {
    await createConnectedApp();
    await pressControl("button", /Temperature/);
    expect(getChartTitles().slice(0, 2)).toEqual(["Temperature", "Source"]);
  });

  test("opens a new recording on five minutes", async () => {
    await createConnectedApp();
    await pressControl("button", /Trends/);
    expect(screen.getByRole("radio", { name: "5 min" })).toBeChecked();
  });

  test("adds a one-second dip to the open chart", async () => {
    const { simulator } = await createConnectedApp();
    await pressControl("button", /Trends/);
    await runInApp(() => simulator.setReadings(SAC.id, { vout: 180 }), 1000);
    await runInApp(() => simulator.setReadings(SAC.id, { vout: 228.9 }), 3000);
    expect(screen.getByText("min 180.0 · max 228.9")).toBeOnTheScreen();
  });

  test("builds no trend for 50 changed frames", async () => {
    const { services, simulator } = await createConnectedApp();
    await pressControl("button", /Trends/);
    const getTrend = jest.spyOn(services.history, "getTrend");
    for (let index = 0; index < 50; index += 1) {
      simulator.setReadings(SAC.id, { vout: 200 + index });
      await runInApp(() => simulator.sendStatusFrame(SAC.id), 20);
    }
    expect(screen.getByText("249.0 V")).toBeOnTheScreen();
    expect(getTrend).not.toHaveBeenCalled();
  });

  test("speaks the extremes in the chosen temperature unit", async () => {
    const { services } = await createConnectedApp();
    await runInApp(() => services.settings.updateSettings({ tempUnit: "F" }));
    await pressControl("button", /Trends/);
    expect(screen.getByRole("img", { name: /Lowest 106.2 degrees Fahrenheit/ })).toBeOnTheScreen();
  });

  test("keeps the readings of an earlier launch", async () => {
    const { simulator, relaunchApp } = await createConnectedApp();
    await runInApp(() => simulator.setReadings(SAC.id, { vout: 180 }), 2000);
    await relaunchApp();
    await pressControl("button", /4F2A/);
    await advanceAppTime(250);
    await pressControl("button", /Trends/);
    expect(screen.getByText("min 180.0 · max 228.9")).toBeOnTheScreen();
  });
});

describe("without a connection", () => {
  async function openSampleDay() {
    await openSampleUnitMenu(/Shop unit/);
    await pressControl("button", /Trends/);
    await pressControl("radio", "24 hours");
  }

  test("shows the time on a source", async () => {
    await openSampleDay();
    expect(screen.getByText("Grid").parent).toHaveTextContent("Grid15 h 3 min");
  });

  test("marks the value beside a chart as the last one", async () => {
    await openSampleDay();
    expect(screen.getByText("last 86 %")).toBeOnTheScreen();
  });

  test("reads the outage under the finger", async () => {
    await openSampleDay();
    await dragOnChart("Output voltage", 236.5);
    expect(screen.getByText(createTimePattern("6:42"))).toBeOnTheScreen();
    expect(screen.getByText(/^0\.0 – 2\d\d\.\d V$/)).toBeOnTheScreen();
  });

  test("reads no value in a gap", async () => {
    await openSampleDay();
    await dragOnChart("Battery", 45);
    expect(screen.getAllByText("No readings")).toHaveLength(2);
  });

  test("restores the title when the finger lifts", async () => {
    await openSampleDay();
    const gesture = await dragOnChart("Battery", 100);
    await runInApp(() => gesture.end());
    expect(screen.getByText("Battery")).toBeOnTheScreen();
  });

  test("shows the period up to a last reading that is two days old", async () => {
    await openSampleUnitMenu(/Borehole/);
    await pressControl("button", /Trends/);
    expect(screen.getByText(/^Up to the last reading, Sun/)).toBeOnTheScreen();
    expect(getChartTitles()).toEqual(["Input voltage"]);
  });
});
