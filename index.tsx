import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { createNativeServices } from "@/adapters/native/native-services";
import { logUncaughtErrors } from "@/adapters/native/uncaught-errors";
import { AppRoot } from "@/app-root";

const services = createNativeServices();
logUncaughtErrors(services.logger);

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
