import { registerRootComponent } from "expo";
import App from "./App";
import { createDeviceServices } from "./services/createDeviceServices";
import { registerNotificationHandler } from "./services/notifications";

const services = createDeviceServices();

registerNotificationHandler();
registerRootComponent(() => <App services={services} />);
