import { ExpoRoot } from "expo-router";
import { ServicesContext } from "./contexts/ServicesContext";

const routes = require.context("./app");

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
