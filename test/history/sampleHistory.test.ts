import { screen } from "@testing-library/react-native";
import { seedSampleHistory } from "../../dev/sampleHistory";
import { createMemoryStorage } from "../../dev/simulator/storage";
import { openSampleUnitMenu } from "./historyApp";

test("shows the last reading of the pump that is not in range", async () => {
  await openSampleUnitMenu(/Shop unit/);
  expect(
    screen.getByText("Last reading 2 days ago · Running", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("seeds nothing when anything is stored", async () => {
  const storedValues = new Map([["busbar.devices", '{"version":1,"data":[]}']]);
  await seedSampleHistory(createMemoryStorage(storedValues));
  expect([...storedValues.keys()]).toEqual(["busbar.devices"]);
});
