import { WelcomeScreen } from "@/features/onboarding";

export default WelcomeScreen;
