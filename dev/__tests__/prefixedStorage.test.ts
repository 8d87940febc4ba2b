import { createPrefixedStorage } from "../prefixedStorage";
import { createMemoryStorage } from "../simulator/storage";

function createStorage() {
  const values = new Map([
    ["a/key", "1"],
    ["b/key", "2"],
  ]);
  return { values, storage: createPrefixedStorage(createMemoryStorage(values), "a/") };
}

test("a read returns the value under the prefix, by its unprefixed key", async () => {
  expect([...(await createStorage().storage.readItems(["key"]))]).toEqual([["key", "1"]]);
});

test("a write stores its key under the prefix", async () => {
  const { values, storage } = createStorage();
  await storage.writeItems([["other", "3"]]);
  expect(values.get("a/other")).toBe("3");
});

test("removing all listed keys keeps the keys of another prefix", async () => {
  const { values, storage } = createStorage();
  await storage.removeItems(await storage.listKeys());
  expect([...values.keys()]).toEqual(["b/key"]);
});
