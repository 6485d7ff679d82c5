import { useEffect, useState, type ReactElement } from "react";

import { AppRoot } from "@/app-root";
import type { AppServices } from "@/services/app-services";

import { createDevControls, type DevControls, type DevHost } from "./dev-controls";
import { createDevEnvironment } from "./dev-environment";
import { DevMenu } from "./menu/dev-menu";

const environmentPromise = createDevEnvironment();

export function DevApp(): ReactElement | null {
  const [controls, setControls] = useState<DevControls>();
  const [isRunning, setIsRunning] = useState(true);
  const [startCount, setStartCount] = useState(0);
  const [isMenuHidden, setIsMenuHidden] = useState(false);

  useEffect(() => {
    const host: DevHost = {
      hideMenu: () => setIsMenuHidden(true),
      runWhileStopped: (task) => {
        setIsRunning(false);
        return task().finally(() => {
          setStartCount((count) => count + 1);
          setIsRunning(true);
        });
      },
    };
    void environmentPromise.then((environment) => {
      globalThis.devControls = createDevControls(environment, host);
      setControls(globalThis.devControls);
    });
  }, []);

  if (controls === undefined || !isRunning) {
    return null;
  }
  return (
    <>
      <AppInstance key={startCount} services={controls.services} />
      {!isMenuHidden && <DevMenu controls={controls} />}
    </>
  );
}

/** The app keeps one store per services object, so a copy makes it load as a new process would. */
function AppInstance({ services }: { readonly services: AppServices }): ReactElement {
  const [instanceServices] = useState(() => ({ ...services }));
  return <AppRoot services={instanceServices} />;
}
