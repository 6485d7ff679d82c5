import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { useState, useSyncExternalStore, type ReactElement } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScrollContent } from "@/ui/scroll-content";
import { SectionHeader } from "@/ui/section-header";
import { SheetHeader } from "@/ui/sheet-header";
import { SwitchRow } from "@/ui/switch-row";
import { Touchable } from "@/ui/touchable";

import type { DevControls } from "../dev-controls";
import type { FaultName, Faults } from "../fakes/faults";
import { DemoFileRows } from "./demo-file-rows";

const FAULT_TITLES: readonly (readonly [FaultName, string])[] = [
  ["offline", "Offline"],
  ["timeout", "Timeout after 30 s"],
  ["expiredSignIn", "Expired sign-in"],
  ["missingMasterData", "Missing masterdata.xlsx"],
  ["fullStorage", "Full storage"],
  ["unreadableStorage", "Unreadable storage at restart"],
];

export function DevMenu({ controls }: { readonly controls: DevControls }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon source={Wrench01Icon} size="small" color="textInverse" />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <SafeAreaProvider>
        <Screen>
          <SheetHeader
            title="Dev menu"
            action={{ label: "Close", onPress: () => setIsOpen(false) }}
          />
          <ScrollContent>
            <SectionHeader title="Replace this phone's data" />
            <ListRow
              title="Load sample farm"
              subtitle="5 plots, 2 phones"
              onPress={() => void controls.loadFarm("sample")}
            />
            <ListRow
              title="Load large farm"
              subtitle="200 plots, 5 phones, 30,000 records"
              onPress={() => void controls.loadFarm("large")}
            />
            <ListRow
              title="Reinstall app"
              subtitle="Erases the phone and keeps the demo account"
              onPress={() => void controls.reinstallApp()}
            />
            <SectionHeader title="Simulate" />
            {FAULT_TITLES.map(([name, title]) => (
              <FaultSwitch key={name} faults={controls.faults} name={name} title={title} />
            ))}
            <ListRow title="Restart app" onPress={() => void controls.restartApp()} />
            <SectionHeader title="Demo account" detail="Press a file to download it" />
            <DemoFileRows controls={controls} />
          </ScrollContent>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

type FaultSwitchProps = {
  readonly faults: Faults;
  readonly name: FaultName;
  readonly title: string;
};

function FaultSwitch({ faults, name, title }: FaultSwitchProps): ReactElement {
  const isActive = useSyncExternalStore(faults.subscribe, () => faults.isActive(name));
  return (
    <SwitchRow title={title} value={isActive} onChange={(value) => faults.setActive(name, value)} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As narrow as the page margin, so it covers no control.
  handle: {
    position: "absolute",
    left: 0,
    top: "60%",
    width: spacing.lg,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: radii.chip,
    borderBottomRightRadius: radii.chip,
    backgroundColor: colors.info,
  },
}));
