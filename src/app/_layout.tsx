export { CrashScreen as ErrorBoundary } from "@/features/navigation/components/CrashScreen";
export { RootStack as default } from "@/features/navigation/components/RootStack";

export const unstable_settings = { anchor: "(tabs)" };
