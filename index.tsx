import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { createNativeServices } from "@/adapters/native/native-services";
import { AppRoot } from "@/app-root";

const services = createNativeServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
