import "./global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ServicesContext, type Services } from "./services/services";

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context("./app")} />
    </ServicesContext>
  );
}
