import { Platform } from "react-native";

/** React Native maps the role "tab" to no iOS trait, so VoiceOver would read it as plain text. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
