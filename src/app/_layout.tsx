import { RenderFailureScreen, RootLayout } from "@/features/shell";

export const ErrorBoundary = RenderFailureScreen;

export default RootLayout;
