import { registerRootComponent } from "expo";
import App from "../App";
import { createDevServices } from "./createDevServices";

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
