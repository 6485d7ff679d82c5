import { useEffect, useState, type ReactElement } from "react";

import { AppRoot } from "@/app-root";

import { createDevControls } from "./dev-controls";
import { createDevEnvironment } from "./dev-environment";

const environment = createDevEnvironment();

export function DevApp(): ReactElement {
  const [isRunning, setIsRunning] = useState(true);
  const [startCount, setStartCount] = useState(0);
  const [controls] = useState(() =>
    createDevControls(environment, async (task) => {
      setIsRunning(false);
      await task().finally(() => {
        setStartCount((count) => count + 1);
        setIsRunning(true);
      });
    }),
  );

  useEffect(() => {
    globalThis.devControls = controls;
  }, [controls]);

  return <>{isRunning && <AppRoot key={startCount} services={environment.services} />}</>;
}
