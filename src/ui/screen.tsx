import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/use-theme";

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/**
 * The root of every route. It applies the top safe area and hosts the route's sheets, so a route
 * that is pushed from a sheet covers that sheet.
 */
export function Screen({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <View style={styles.screen}>
      <SetOpenSheetCountContext value={setOpenSheetCount}>
        <PortalProvider>
          <View
            aria-hidden={openSheetCount > 0}
            collapsable={false}
            style={[
              styles.content,
              { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
            ]}
          >
            {children}
          </View>
        </PortalProvider>
      </SetOpenSheetCountContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  content: { flex: 1 },
}));
