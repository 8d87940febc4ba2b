import type { ReactNode } from "react";
import { App } from "@/App";
import { useSession } from "./session";

export function DevelopmentRoot(): ReactNode {
  const session = useSession();
  return session && <App key={session.launchCount} services={session.services} />;
}
