import { screen } from "@testing-library/react-native";
import { Profiler, type PropsWithChildren } from "react";
import type { Fiber } from "test-renderer";

/** React sets this flag on a component whose render function ran and did not bail out. */
const PERFORMED_WORK_FLAG = 1;

function getFiberName({ type }: Fiber): string {
  const component = type?.type ?? type?.render ?? type;
  return component?.displayName ?? component?.name ?? "(anonymous)";
}

/** Lists the work below `fiber` as React DevTools finds it: a reused child list had none. */
function listRenderedNames(fiber: Fiber): string[] {
  const names: string[] = [];
  if (fiber.child === fiber.alternate?.child) return names;
  for (let child = fiber.child; child !== null; child = child.sibling) {
    // The flag on a Profiler means only that a descendant had work.
    if (child.flags & PERFORMED_WORK_FLAG && child.type !== Profiler)
      names.push(getFiberName(child));
    names.push(...listRenderedNames(child));
  }
  return names;
}

function getCommittedRoot(): Fiber {
  let fiber = screen.root?.unstable_fiber;
  while (fiber?.return) fiber = fiber.return;
  return fiber?.stateNode.current;
}

let recordedCommits: string[][] | null = null;

/** Wraps the app. The test renderer does not register with the DevTools hook, so this reports commits. */
export function CommitObserver({ children }: PropsWithChildren) {
  return (
    <Profiler
      id="app"
      onRender={() => recordedCommits?.push(listRenderedNames(getCommittedRoot()))}
    >
      {children}
    </Profiler>
  );
}

/**
 * Returns the names of the components that performed work during `action`, one array per commit.
 *
 * The presets replace `View` and `Text` with one class component each, and these count, as the
 * real function components do. Host elements never carry the flag, so they do not count.
 */
export async function recordCommits(action: () => Promise<unknown>) {
  const commits: string[][] = [];
  recordedCommits = commits;
  await action();
  recordedCommits = null;
  return commits.filter((names) => names.length > 0);
}
